import { chromium } from 'playwright-core';
import which from 'which';

const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Launches the browser in `CHROMIUM_PATH`, or else `chromium` from the PATH. */
export async function launchBrowser(extraFlags = []) {
  const executablePath = await which(process.env.CHROMIUM_PATH ?? 'chromium');
  return chromium.launch({ executablePath, args: [...CHROMIUM_FLAGS, ...extraFlags] });
}
