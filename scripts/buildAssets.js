import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { DRAWINGS } from './assets/drawings';
import { createSoundFiles } from './assets/sounds';
import { launchBrowser } from './support/browser';

const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

async function createImageFiles() {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  const fontUrl = `data:font/ttf;base64,${readFileSync(ICON_FONT_PATH, 'base64')}`;
  await page.setContent(`<style>@font-face { font-family: Icons; src: url(${fontUrl}) }
    body { margin: 0 }</style><main></main>`);
  await page.evaluate(() => document.fonts.load('24px Icons'));

  const files = [];
  for (const { path, size, svg } of DRAWINGS) {
    const markup = `<svg width="${size}" height="${size}" viewBox="0 0 48 48">${svg}</svg>`;
    await page.locator('main').evaluate((element, html) => (element.innerHTML = html), markup);
    files.push({ path, content: await page.locator('svg').screenshot({ omitBackground: true }) });
  }
  await browser.close();
  return files;
}

async function buildAssets() {
  for (const { path, content } of [...createSoundFiles(), ...(await createImageFiles())]) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content);
  }
}

buildAssets();
