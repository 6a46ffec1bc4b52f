import { join } from 'node:path';
import { DEFAULT_MAX_FONT_SCALE, MAX_FONT_SCALES, TYPOGRAPHY } from '../../src/theme/tokens.js';
import { PHONE_VIEWPORT } from '../browser/launch.js';
import { setBrowserLanguage, showRetainedTextsIn } from './language.js';

const LARGE_PHONE = { name: '390', viewport: PHONE_VIEWPORT, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { name: '320', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { phone: LARGE_PHONE, colorScheme: 'light' },
  { phone: LARGE_PHONE, colorScheme: 'dark' },
  { phone: LARGE_PHONE, colorScheme: 'light', hasLargeText: true },
  { phone: SMALL_PHONE, colorScheme: 'light' },
  { phone: SMALL_PHONE, colorScheme: 'dark' },
];

/** Doubles each text style up to the limit that the theme sets for it, as the system setting does on a phone. */
function createLargeTextCss() {
  const rules = Object.entries(TYPOGRAPHY).map(([variant, { fontSize, lineHeight }]) => {
    const scale = MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
    const selector = `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]`;
    return `${selector} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important; }`;
  });
  return `${rules.join('\n')} input, textarea, select { font-size: ${16 * DEFAULT_MAX_FONT_SCALE}px !important; }`;
}

// Layout events, list measurement and the resulting renders each take a frame.
const SETTLING_FRAME_COUNT = 6;

function waitForLayout(page) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
  }, SETTLING_FRAME_COUNT);
}

/** Returns `captureState(name)`, which writes the page's current state in every variant. */
export async function createCapture(page, outputDirectory) {
  const session = await page.context().newCDPSession(page);

  async function applyVariant({ phone, colorScheme }) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
    await page.setViewportSize(phone.viewport);
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
  }

  async function scrollToElement(element) {
    await element?.evaluate((target) => target.scrollIntoView({ block: 'center' }));
    await waitForLayout(page);
  }

  const findText = (text) => text && page.getByText(text).filter({ visible: true }).last().elementHandle();

  const writeScreenshot = (name, suffix) =>
    page.screenshot({ path: join(outputDirectory, `${name}.${suffix}.png`) });

  /** Scenes name text in English, so the scroll target is found before the language changes. */
  async function captureSpanish(name, scrollToText) {
    await applyVariant({ phone: SMALL_PHONE, colorScheme: 'light' });
    const scrollTarget = await findText(scrollToText);
    await setBrowserLanguage(page, 'es');
    await waitForLayout(page);
    const restoreTexts = await showRetainedTextsIn(page, 'es');
    await scrollToElement(scrollTarget);
    await writeScreenshot(name, `${SMALL_PHONE.name}-spanish`);
    await restoreTexts();
    await setBrowserLanguage(page, 'en');
  }

  await applyVariant(VARIANTS[0]);
  return async function captureState(name, { scrollToText } = {}) {
    for (const variant of VARIANTS) {
      const styleTag = variant.hasLargeText && (await page.addStyleTag({ content: createLargeTextCss() }));
      await applyVariant(variant);
      if (scrollToText) await scrollToElement(await findText(scrollToText));
      await writeScreenshot(
        name,
        `${variant.phone.name}-${variant.hasLargeText ? 'large-text' : variant.colorScheme}`,
      );
      if (styleTag) await styleTag.evaluate((element) => element.remove());
    }
    await captureSpanish(name, scrollToText);
    await applyVariant(VARIANTS[0]);
  };
}
