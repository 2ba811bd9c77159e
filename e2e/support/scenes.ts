import { test, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANIMATION_TIMEOUT_MS = 600;

const LARGE_VIEWPORT = { width: 390, height: 844 };
const TABLET_VIEWPORT = { width: 820, height: 1180 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS = [
  { name: '390-light', viewport: LARGE_VIEWPORT, colorScheme: 'light', locale: 'en-US' },
  { name: '390-dark', viewport: LARGE_VIEWPORT, colorScheme: 'dark', locale: 'en-US' },
  { name: '390-light-de', viewport: LARGE_VIEWPORT, colorScheme: 'light', locale: 'de-DE' },
  { name: '320-light', viewport: SMALL_VIEWPORT, colorScheme: 'light', locale: 'en-US' },
  { name: '320-dark-de', viewport: SMALL_VIEWPORT, colorScheme: 'dark', locale: 'de-DE' },
  { name: '320-light-pl', viewport: SMALL_VIEWPORT, colorScheme: 'light', locale: 'pl-PL' },
  { name: '820-light-fr', viewport: TABLET_VIEWPORT, colorScheme: 'light', locale: 'fr-FR' },
] as const;

interface Scene {
  page: Page;
  /** The app's texts in the variant's language. */
  translate: TFunction;
  /** Writes screenshots/VARIANT/NAME.png. */
  capture: (name: string) => Promise<void>;
}

function createTranslator(language: string) {
  const directory = path.join(ROOT_DIRECTORY, 'src/i18n', language);
  const entries = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);

  const resources = { [language]: { translation: Object.fromEntries(entries) } };
  return createInstance().init({ resources, lng: language, interpolation: { escapeValue: false } });
}

/** Runs `playScene` once for each size, colour scheme and language. */
export function defineScene(title: string, playScene: (scene: Scene) => Promise<void>) {
  for (const { name: variantName, ...contextOptions } of VARIANTS) {
    test.describe(variantName, () => {
      test.use(contextOptions);

      test(title, async ({ page }) => {
        async function capture(name: string) {
          await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
          await page.screenshot({
            path: path.join(ROOT_DIRECTORY, 'screenshots', variantName, `${name}.png`),
          });
        }

        const translate = await createTranslator(contextOptions.locale.slice(0, 2));
        await playScene({ page, translate, capture });
      });
    });
  }
}
