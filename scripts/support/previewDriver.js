import { createI18n } from '../../src/i18n';

const PAGE_LOAD_TIMEOUT_MS = 150_000;
const ACTION_TIMEOUT_MS = 30_000;
const MESSAGE_GUARD_MS = 800;
const LONG_PRESS_MS = 750;
const PHOTO_PATH = 'assets/images/icon.png';

/** Phone screens with the insets of their status bar and home bar. */
export const PHONES = {
  small: { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  medium: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

function createActions(page, t) {
  const findButton = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const findText = (text) => page.getByText(text).filter({ visible: true }).first();
  const findById = (testID) => page.getByTestId(testID).filter({ visible: true }).first();
  const callPreview = (method, argument) =>
    page.evaluate(([name, value]) => window.kilomarkPreview[name](value), [method, argument]);
  const tapButton = (name) => findButton(name).last().click();

  async function dragAcross(locator, deltaX, deltaY = 0) {
    const { x, y, width, height } = await locator.boundingBox();
    const start = { x: x + width / 2 - deltaX / 2, y: y + height / 2 - deltaY / 2 };
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x + deltaX, start.y + deltaY, { steps: 12 });
    await page.mouse.up();
  }

  /** Scrolls a wheel of the test editor to `value`. */
  async function turnWheel(field, value) {
    const wheel = page.getByRole('slider', { name: t(`testEditor.${field}`) });
    await wheel.hover();
    const currentValue = Number(await wheel.getAttribute('aria-valuenow'));
    await page.mouse.wheel(0, (value - currentValue) * 48);
    await wheel.and(page.locator(`[aria-valuenow="${value}"]`)).waitFor();
  }

  return {
    findButton,
    findText,
    findById,
    dragAcross,
    turnWheel,
    tapButton,
    tap: (translationKey, values) => tapButton(t(translationKey, values)),
    /** Waits out the period in which the message row ignores taps. */
    async tapMessageAction(translationKey) {
      await findButton(t(translationKey)).last().waitFor();
      await page.waitForTimeout(MESSAGE_GUARD_MS);
      await tapButton(t(translationKey));
    },
    holdDistance: (target) =>
      findButton(new RegExp(`^${t(`cockpit.${target}`)} \\d`)).click({ delay: LONG_PRESS_MS }),
    fillField: (translationKey, text) =>
      page.getByRole('textbox', { name: t(translationKey), exact: true }).fill(text),
    async choosePhoto(path = PHOTO_PATH) {
      const chooser = page.waitForEvent('filechooser');
      await tapButton(t('note.library'));
      await (await chooser).setFiles(path);
      await findButton(t('note.viewPhoto')).waitFor();
    },
    async startRally() {
      await tapButton(t('home.start'));
      await findButton(t('cockpit.stop')).waitFor();
    },
    advanceSeconds: (seconds) => callPreview('advanceTime', seconds * 1000),
    setControls: (changes) => callPreview('setControls', changes),
    async loadSampleRallies() {
      await callPreview('loadSampleRallies');
      await page.reload();
    },
  };
}

/**
 * Opens the preview with empty storage. Its clock stands still until `advanceSeconds` is called,
 * unless `controls.speed` says otherwise.
 */
export async function openPreview(browser, previewUrl, options = {}) {
  const { phone = PHONES.medium, language = 'en', controls = {}, scale = 1 } = options;
  const context = await browser.newContext({
    viewport: { width: phone.width, height: phone.height },
    deviceScaleFactor: scale,
    locale: language,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(PAGE_LOAD_TIMEOUT_MS);
  const page = await context.newPage();
  const consoleErrors = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.message));

  if (options.isReleaseBuild) {
    await page.route('**/index.bundle*', (route) =>
      route.continue({ url: route.request().url().replace('dev=true', 'dev=false') }),
    );
  }
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.goto(`${previewUrl}?${new URLSearchParams({ speed: 0, ...controls })}`);
  await page.waitForFunction(() => window.kilomarkPreview);

  const t = createI18n().getFixedT(language);
  return { page, t, consoleErrors, close: () => context.close(), ...createActions(page, t) };
}
