import type { Page } from 'playwright-core';

import type { Scene } from '../support/scene';

async function pressButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name }).click();
  }
}

async function showSlide(page: Page, slideNumber: number): Promise<void> {
  for (let nextNumber = 2; nextNumber <= slideNumber; nextNumber += 1) {
    await pressButtons(page, 'Continuar');
    await page.getByLabel(`Página ${nextNumber} de 3`).waitFor();
  }
}

export const scenes: Scene[] = [
  { name: 'slide-1', isOnboarded: false },
  { name: 'slide-2', isOnboarded: false, prepare: (page) => showSlide(page, 2) },
  { name: 'slide-3', isOnboarded: false, prepare: (page) => showSlide(page, 3) },
  { name: 'disclaimer', isOnboarded: false, prepare: (page) => pressButtons(page, 'Saltar') },
  {
    name: 'notifications',
    isOnboarded: false,
    prepare: (page) => pressButtons(page, 'Saltar', 'Entendido'),
  },
  { name: 'not-found', path: '/no-existe' },
  { name: 'dev-menu', prepare: (page) => pressButtons(page, 'Menú de desarrollo') },
];
