import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;

const MAX_BYTECODE_MEGABYTES = 6;

function assertNoDevSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source => source.startsWith(path.resolve('dev') + path.sep));
  if (devSources.length > 0) {
    throw new Error(`${sourceMapPath} lists files from dev/: ${devSources.join(', ')}`);
  }
}

function assertBytecodeSize(bytecodePath) {
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(2)} MB`);
  if (megabytes >= MAX_BYTECODE_MEGABYTES) {
    throw new Error(`${bytecodePath} exceeds the limit of ${MAX_BYTECODE_MEGABYTES} MB`);
  }
}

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
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ];

  mkdirSync(outputDirectory, { recursive: true });
  execFileSync(process.execPath, bundleArguments, { stdio: 'inherit' });
  execFileSync(
    HERMESC_PATH,
    ['-O', '-output-source-map', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {
      stdio: 'inherit',
    },
  );

  assertNoDevSources(`${bundlePath}.map`);
  assertBytecodeSize(bytecodePath);
}

buildReleaseBundle('android');
buildReleaseBundle('ios');
