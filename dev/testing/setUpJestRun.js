const { execFile } = require('node:child_process');
const { promisify } = require('node:util');

async function compileTailwind(platform) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'],
    { env: { ...process.env, NATIVEWIND_OS: platform } },
  );
  return stdout;
}

module.exports = async function setUpJestRun() {
  // Far from Asia/Kolkata, so that a date read in the device's zone fails a test.
  process.env.TZ = 'America/Los_Angeles';

  [process.env.ANDROID_CSS, process.env.IOS_CSS] = await Promise.all(
    ['android', 'ios'].map(compileTailwind),
  );
};
