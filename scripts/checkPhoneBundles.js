import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE = /^\/?(dev|test|bench|scripts)\/|node_modules\/react-native-web\//;

function exportBundles() {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkBundle(platform) {
  const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')).sources);
  if (!sources.some((source) => /^\/?src\/tripmeter\/recorder\.js$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/tripmeter/recorder.js`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${forbiddenSources}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or react-native-web`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
