const { execFileSync } = require('node:child_process');

module.exports = function setUpJestRun() {
  // Far from Asia/Kolkata, so that a date read in the device's zone fails a test.
  process.env.TZ = 'America/Los_Angeles';

  process.env.NATIVE_CSS = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, encoding: 'utf8', stdio: 'pipe' },
  );
};
