import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';

import { launchBrowser } from '../../scripts/support/browser';
import { openPreview } from '../../scripts/support/previewDriver';

let browser;

before(async () => {
  browser = await launchBrowser();
});
after(() => browser.close());

/** Defines a test that drives a fresh preview, and that fails on any console error. */
export function itInPreview(title, runTest, options) {
  it(title, async () => {
    const app = await openPreview(browser, process.env.PREVIEW_URL, options);
    try {
      await runTest(app);
      assert.deepEqual(app.consoleErrors, []);
    } finally {
      await app.close();
    }
  });
}

export function waitForDigits({ findById }, testID, expectedText) {
  return findById(testID).filter({ hasText: expectedText }).waitFor();
}

export async function readDistance({ findById }, testID) {
  return Number(await findById(testID).textContent());
}
