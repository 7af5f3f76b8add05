import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;

function buildReleaseBundle(platform) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  const bundleArguments = [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
  ];

  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(process.execPath, bundleArguments, { stdio: 'inherit' });
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });

  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}

buildReleaseBundle('android');
buildReleaseBundle('ios');
