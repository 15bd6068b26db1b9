import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import type { User } from '@/lib/account/stored-user';
import { MemoryPush } from '@/lib/testing/MemoryPush';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

import { AlertSettingsSection } from './AlertSettingsSection';

async function renderSection(pushState: Partial<MemoryPush> = {}, user?: User) {
  const push = Object.assign(new MemoryPush(), pushState);
  const app = await renderApp(<AlertSettingsSection />, { services: { push }, user });
  return { app, push };
}

describe('AlertSettingsSection', () => {
  it('links to the system settings when notifications are denied', async () => {
    const { push } = await renderSection({ permission: 'denied' });

    fireEvent.press(await screen.findByRole('button', { name: 'Abrir ajustes' }));

    expect(push.openedSettings).toEqual(['notifications']);
  });

  it('prompts when the system still can, and then hides the card', async () => {
    await renderSection({ permission: 'undetermined' });

    fireEvent.press(await screen.findByRole('button', { name: 'Activar notificaciones' }));

    await waitForElementToBeRemoved(() => screen.queryByText('Notificaciones desactivadas'));
  });

  it('links to the exact-alarm setting where the system has one', async () => {
    const { push } = await renderSection({ requiresExactAlarmPermission: true });

    fireEvent.press(screen.getByRole('link', { name: /Recordatorios puntuales/ }));

    expect(push.openedSettings).toEqual(['exactAlarms']);
  });

  it('has no exact-alarm link elsewhere', async () => {
    await renderSection();

    expect(screen.queryByRole('link')).toBeNull();
  });

  it.each([
    ['a member', buildUser(), '/alert-preferences'],
    ['a guest', undefined, '/sign-in'],
  ])('takes %s to the right screen', async (_description, user, expectedPathname) => {
    const { app } = await renderSection({}, user);

    fireEvent.press(screen.getByRole('button', { name: /Alertas/ }));

    expect(app.getPathname()).toBe(expectedPathname);
  });
});
