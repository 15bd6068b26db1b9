import type { Page } from 'playwright-core';

import type { Garita } from './garita';

/** Every phone of a test file shares one fake store account. */
export async function clearStoreAccount(garita: Garita): Promise<void> {
  await garita.requestApi('PUT', '/dev/store-account', { body: [] });
}

/** Presses a row of the dev menu's store section, and closes the menu. */
export async function selectStoreOption(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Menú de desarrollo' }).click();
  await page.getByText(title).click();
  await page.keyboard.press('Escape');
  await page.getByText(title).waitFor({ state: 'hidden' });
}

/** Starts the purchase of a plan on the open Paywall. */
export async function purchasePlan(page: Page, planName: 'Anual' | 'Mensual'): Promise<void> {
  await page.getByRole('radio', { name: planName }).click();
  await page.getByRole('button', { name: 'Suscribirme' }).click();
}
