import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Dimensions, ScrollView } from 'react-native';

import { MemoryPush } from '@/lib/testing/MemoryPush';
import { renderApp } from '@/lib/testing/render-app';

import { OnboardingScreen } from './OnboardingScreen';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function renderOnboarding() {
  const onComplete = jest.fn();
  const push = new MemoryPush();
  const requestPermission = jest.spyOn(push, 'requestPermission');
  await renderApp(<OnboardingScreen onComplete={onComplete} />, { services: { push } });
  return { onComplete, requestPermission };
}

async function acceptDisclaimer() {
  await pressButton('Saltar');
  await pressButton('Entendido');
}

it('shows the disclaimer when the slides are skipped', async () => {
  const { onComplete } = await renderOnboarding();

  await pressButton('Saltar');

  expect(screen.getByText('No es asesoría financiera')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Saltar' })).toBeNull();
  expect(onComplete).not.toHaveBeenCalled();
});

it('shows the disclaimer after the third slide', async () => {
  await renderOnboarding();
  const contentOffset = { x: 2 * Dimensions.get('window').width };
  fireEvent.scroll(screen.getByTestId('onboarding-pager'), { nativeEvent: { contentOffset } });

  await pressButton('Continuar');

  expect(screen.getByRole('button', { name: 'Entendido' })).toBeOnTheScreen();
});

it.each([
  ['granted', async () => 'granted'],
  ['denied', async () => 'denied'],
])('completes when the notification permission is %s', async (_outcome, respond) => {
  const { onComplete, requestPermission } = await renderOnboarding();
  requestPermission.mockImplementation(respond);
  await acceptDisclaimer();

  await pressButton('Activar notificaciones');

  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(onComplete).toHaveBeenCalledTimes(1);
});

it('completes when the permission request fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { onComplete, requestPermission } = await renderOnboarding();
  requestPermission.mockRejectedValue(new Error('unavailable'));
  await acceptDisclaimer();

  await pressButton('Activar notificaciones');

  expect(onComplete).toHaveBeenCalledTimes(1);
});

it('completes without the system prompt when notifications are postponed', async () => {
  const { onComplete, requestPermission } = await renderOnboarding();
  await acceptDisclaimer();

  await pressButton('Ahora no');

  expect(requestPermission).not.toHaveBeenCalled();
  expect(onComplete).toHaveBeenCalledTimes(1);
});

describe("Android's back button", () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => act(() => void addListenerSpy.mock.lastCall[1]());

  it('returns to the previous slide', async () => {
    await renderOnboarding();
    const { width } = Dimensions.get('window');
    const nativeEvent = { contentOffset: { x: 2 * width } };
    fireEvent.scroll(screen.getByTestId('onboarding-pager'), { nativeEvent });

    pressBack();

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: width, animated: true });
  });

  it('returns to the previous step', async () => {
    await renderOnboarding();
    await acceptDisclaimer();

    pressBack();

    expect(screen.getByRole('button', { name: 'Entendido' })).toBeOnTheScreen();
  });
});
