import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 5;

/** Lays phone screenshots side by side, five to an image, and returns the paths written. */
export async function writeContactSheets(
  browser: Browser,
  screenshotPaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let index = 0; index < screenshotPaths.length; index += COLUMN_COUNT) {
    const figures = screenshotPaths.slice(index, index + COLUMN_COUNT).map(
      (screenshotPath) => `<figure>
        <img srcset="data:image/png;base64,${readFileSync(screenshotPath, 'base64')} 2x">
        <figcaption>${path.basename(screenshotPath, '.png')}</figcaption>
      </figure>`,
    );
    await page.setContent(`<style>
      main { display: flex; gap: 16px; width: max-content; padding: 16px; background: #8c928e }
      figure { margin: 0; font: 15px sans-serif; text-align: center }
      img { display: block; margin-bottom: 6px; border-radius: 24px }
    </style><main>${figures.join('')}</main>`);
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
