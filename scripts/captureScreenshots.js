import { parseArgs } from 'node:util';

import { cockpitScenarios } from './screenshots/cockpitScenarios';
import { noteScenarios } from './screenshots/noteScenarios';
import { regularityScenarios } from './screenshots/regularityScenarios';
import { reviewScenarios } from './screenshots/reviewScenarios';
import { launchBrowser } from './support/browser';
import { runWithPreview } from './support/devServer';
import { openPreview, PHONES } from './support/previewDriver';

const USAGE =
  'usage: npm run screenshots -- OUTPUT_DIRECTORY [--phone small|medium|large] [--language en|es] [--scenario NAME] [--scale N]';
const SCENARIOS = {
  ...cockpitScenarios,
  ...noteScenarios,
  ...regularityScenarios,
  ...reviewScenarios,
};
const TRANSITION_MS = 450;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    phone: { type: 'string', multiple: true, default: Object.keys(PHONES) },
    language: { type: 'string', multiple: true, default: ['en', 'es'] },
    scenario: { type: 'string', multiple: true, default: Object.keys(SCENARIOS) },
    scale: { type: 'string', default: '1' },
  },
});

async function runScenario(browser, previewUrl, name, phone, language) {
  const { run, ...options } = SCENARIOS[name];
  const scale = Number(values.scale);
  const app = await openPreview(browser, previewUrl, { ...options, phone, language, scale });
  const directory = `${positionals[0]}/${phone.width}x${phone.height}-${language}`;
  let imageCount = 0;

  async function capture(stateName) {
    await app.page.waitForTimeout(TRANSITION_MS);
    imageCount += 1;
    const number = String(imageCount).padStart(2, '0');
    await app.page.screenshot({ path: `${directory}/${name}-${number}-${stateName}.png` });
  }

  try {
    await run(app, capture);
    if (app.consoleErrors.length > 0) throw new Error(app.consoleErrors.join('\n'));
    console.log(`${directory}: ${name}, ${imageCount} images`);
  } catch (error) {
    await capture('failure');
    console.error(`${directory}: ${name} failed: ${error.message}`);
    process.exitCode = 1;
  }
  await app.close();
}

async function captureScreenshots(previewUrl) {
  const browser = await launchBrowser();
  for (const phoneName of values.phone) {
    for (const name of values.scenario) {
      await Promise.all(
        values.language.map((language) =>
          runScenario(browser, previewUrl, name, PHONES[phoneName], language),
        ),
      );
    }
  }
  await browser.close();
}

if (positionals.length === 1) {
  runWithPreview(captureScreenshots);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
