import path from 'node:path';
import {PHONE_OPTIONS} from '../../dev/stack/chromium';
import type {Phone} from '../support/Phone';

const SETTLE_TIME_MS = 400;

const VARIANTS = {
  light: {
    colorScheme: 'light',
    language: 'en',
    viewport: PHONE_OPTIONS.viewport,
  },
  dark: {colorScheme: 'dark', language: 'en', viewport: PHONE_OPTIONS.viewport},
  'de-320': {
    colorScheme: 'light',
    language: 'de',
    viewport: {width: 320, height: 640},
  },
};

async function applyVariant({page}: Phone, {colorScheme, language, viewport}) {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(viewport);
  await page.evaluate(code => void window.i18n.changeLanguage(code), language);
}

/** Saves the current screen as `<name>.<variant>.png` in each variant. */
export async function saveScreenshots(
  phone: Phone,
  name: string,
): Promise<void> {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(phone, variant);
    await phone.page.waitForTimeout(SETTLE_TIME_MS);
    await phone.page.screenshot({
      path: path.join(
        process.env.SCREENSHOT_DIRECTORY,
        `${name}.${variantName}.png`,
      ),
    });
  }
  await applyVariant(phone, VARIANTS.light);
}

export async function scrollScreen(
  {page}: Phone,
  distancePx: number,
): Promise<void> {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, distancePx);
}
