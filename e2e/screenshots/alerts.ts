import type { Page } from 'playwright-core';

import { failRequests, setOffline, stallRequests } from '../support/network';
import { presetPushState } from '../support/push';
import type { Scene } from '../support/scene';

const PREFERENCES_URL = '/me/alert-preferences';

const allowNotifications = (page: Page) => presetPushState(page, { permission: 'granted' });
const denyNotifications = (page: Page) =>
  presetPushState(page, { permission: 'denied', requiresExactAlarmPermission: true });

const preferences = {
  path: '/alert-preferences',
  login: 'reader',
  beforeLoad: allowNotifications,
} as const;

async function chooseCountries(page: Page) {
  await page.getByRole('button', { name: /^Países/ }).click();
  await page.getByRole('checkbox', { name: 'Estados Unidos' }).click();
  await page.getByRole('checkbox', { name: 'Puerto Rico' }).click();
}

async function pressUpcomingBell(page: Page) {
  await page.getByRole('switch', { name: 'Recordatorio: IPC de EE. UU.' }).first().click();
}

export const scenes: Scene[] = [
  { name: 'preferences', ...preferences },
  {
    name: 'preferences-end',
    ...preferences,
    login: 'new',
    async prepare(page) {
      await chooseCountries(page);
      await page.getByRole('button', { name: 'Listo' }).click();
      await page.getByRole('switch', { name: /^Pre-Market/ }).click();
      await page.getByRole('switch', { name: /^Cierre/ }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'countries', ...preferences, prepare: chooseCountries },
  {
    name: 'profile-denied',
    path: '/profile',
    login: 'reader',
    beforeLoad: denyNotifications,
    prepare: (page) =>
      page.getByRole('link', { name: /^Recordatorios puntuales/ }).scrollIntoViewIfNeeded(),
  },
  { name: 'bell', path: '/calendar', prepare: pressUpcomingBell },
  {
    name: 'bell-denied',
    path: '/calendar',
    beforeLoad: denyNotifications,
    prepare: pressUpcomingBell,
  },
  { name: 'preferences-guest', path: '/alert-preferences' },
  {
    name: 'preferences-loading',
    ...preferences,
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, PREFERENCES_URL),
  },
  {
    name: 'preferences-error',
    ...preferences,
    beforeLoad: (page, garita) => failRequests(page, garita, PREFERENCES_URL),
  },
  {
    name: 'preferences-offline',
    path: '/alert-preferences',
    login: 'reader',
    async prepare(page) {
      await page.getByRole('switch', { name: /^Inflación/ }).waitFor();
      await setOffline(page, true);
    },
  },
];
