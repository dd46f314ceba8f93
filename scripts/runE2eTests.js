import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';

import { runWithPreview } from './support/devServer';

const TEST_DIRECTORY = 'test/e2e';
const NODE_OPTIONS = ['--import=tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];

runWithPreview(async (previewUrl) => {
  const testFiles = readdirSync(TEST_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.e2e.js'))
    .map((fileName) => `${TEST_DIRECTORY}/${fileName}`);
  const runner = spawn(process.execPath, [...NODE_OPTIONS, ...testFiles], {
    stdio: 'inherit',
    env: { ...process.env, PREVIEW_URL: previewUrl },
  });
  const [exitCode] = await once(runner, 'exit');
  process.exitCode = exitCode ?? 1;
});
