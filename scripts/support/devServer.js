import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import getPort from 'get-port';

const PUBLIC_DIRECTORY = 'dev/public';
const POLL_INTERVAL_MS = 500;

function readPreviewBundlePath() {
  const html = readFileSync(`${PUBLIC_DIRECTORY}/preview.html`, 'utf8');
  return html.match(/src="(\/dev\/index\.bundle[^"]+)"/)[1];
}

async function waitUntilListening(origin, server) {
  while (!(await fetch(`${origin}/status`).catch(() => null))) {
    if (server.exitCode !== null) throw new Error(`Expo exited with code ${server.exitCode}`);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Starts Metro for the phone and the preview, and resolves once the preview bundle is built. */
export async function startDevServer({ preferredPort, stdio }) {
  const port = await getPort({ port: preferredPort });
  const server = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', String(port)],
    {
      stdio,
      env: {
        ...process.env,
        EXPO_PUBLIC_FOLDER: PUBLIC_DIRECTORY,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
      },
    },
  );
  process.once('exit', () => server.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

  const origin = `http://localhost:${port}`;
  await waitUntilListening(origin, server);
  const response = await fetch(origin + readPreviewBundlePath());
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview bundle failed to build: ${body.slice(0, 2000)}`);
  return { server, previewUrl: `${origin}/preview.html` };
}

/** Runs `task(previewUrl)` against `PREVIEW_URL`, or else against a server of its own. */
export async function runWithPreview(task) {
  if (process.env.PREVIEW_URL) return task(process.env.PREVIEW_URL);
  const { server, previewUrl } = await startDevServer({ stdio: ['ignore', 'ignore', 'inherit'] });
  try {
    return await task(previewUrl);
  } finally {
    server.kill();
  }
}
