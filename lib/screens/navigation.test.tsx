import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { fillFields, pressButton } from '@/lib/account/testing/forms';
import { MemoryPush } from '@/lib/testing/MemoryPush';
import { launchApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

const TABS = '(app)/(tabs)';

async function launchAt(initialUrl, { push = new MemoryPush(), isOnboarded = true } = {}) {
  const app = await launchApp({ initialUrl, isOnboarded, user: buildUser(), services: { push } });
  return {
    ...app,
    listStack: () => app.getRouterState().routes[0].state.routes.map(({ name }) => name),
    tapCalendarPush: () => act(async () => push.tapNotification({ eventId: 'cpi' })),
  };
}

function openLink(url) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return act(() => listener({ url }));
}

function expectCalendarAtEvent(app) {
  expect(app.getPathname()).toBe('/calendar');
  expect(app.getSearchParams()).toMatchObject({ eventId: 'cpi' });
  expect(app.listStack()).toEqual([TABS]);
}

describe('a calendar push', () => {
  it.each(['/', '/calendar', '/articles/1', '/sign-in', '/unknown'])(
    'opens the one Calendar in an app launched at %s',
    async (initialUrl) => {
      const app = await launchAt(initialUrl);

      await app.tapCalendarPush();

      expectCalendarAtEvent(app);
    },
  );

  it('opens the Calendar when it launches the app', async () => {
    const push = Object.assign(new MemoryPush(), { launchTarget: { eventId: 'cpi' } });

    const app = await launchAt('/', { push });

    expectCalendarAtEvent(app);
  });

  it('closes a nested stack and the screens below it', async () => {
    const app = await launchAt('/profile');
    act(() => router.push('/sign-in'));
    await pressButton('Olvidé mi contraseña');

    await app.tapCalendarPush();

    expectCalendarAtEvent(app);
  });

  describe('over unsaved text', () => {
    async function tapPushOverDraft() {
      const app = await launchAt('/');
      act(() => router.push('/assistant'));
      await fillFields({ 'Tu pregunta': 'Borrador' });
      await app.tapCalendarPush();
      return app;
    }

    it('keeps the form on top when the reader continues writing', async () => {
      const app = await tapPushOverDraft();

      await pressButton('Seguir escribiendo');

      expect(app.listStack()).toEqual([TABS, '(app)/assistant']);
    });

    it('opens the Calendar when the reader discards the text', async () => {
      const app = await tapPushOverDraft();

      await pressButton('Descartar');

      expectCalendarAtEvent(app);
    });
  });
});

describe('a link', () => {
  it.each(['/articles/1', '/sign-in', '/unknown'])(
    'that launches the app at %s leads back to Home',
    async (initialUrl) => {
      const app = await launchAt(initialUrl);

      await pressButton(/^(Volver|Cerrar)$/);

      expect(app.getPathname()).toBe('/');
      expect(app.listStack()).toEqual([TABS]);
    },
  );

  it('that launches a fresh install opens after the onboarding', async () => {
    const app = await launchAt('/articles/1', { isOnboarded: false });

    await pressButton('Saltar');
    await pressButton('Entendido');
    await pressButton('Ahora no');

    await screen.findByRole('button', { name: 'Volver' });
    expect(app.listStack()).toEqual([TABS, '(app)/articles/[id]']);
  });

  it('opens an article above the current screen', async () => {
    const app = await launchAt('/glossary');

    await openLink('garita://articles/1');

    expect(app.listStack()).toEqual([TABS, '(app)/glossary', '(app)/articles/[id]']);
  });

  it('to the Calendar closes the screens above the tabs', async () => {
    const app = await launchAt('/glossary');

    await openLink('garita://calendar?eventId=cpi');

    expectCalendarAtEvent(app);
  });
});

it('returns to Home from a page that does not exist', async () => {
  const app = await launchAt('/calendar');
  await openLink('garita://unknown');

  await pressButton('Ir al inicio');

  expect(app.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});
