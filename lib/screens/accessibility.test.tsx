import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';

import { fillFields, pressButton } from '@/lib/account/testing/forms';
import { AssistantServer } from '@/lib/assistant/testing/assistant-server';
import {
  buildEvent,
  buildReleasedEvent,
  NOW,
  serveEvents,
} from '@/lib/calendar/testing/calendar-events';
import { createMarketServer } from '@/lib/markets/testing/market-data';
import { FakeServer } from '@/lib/testing/fake-server';
import { launchApp } from '@/lib/testing/render-app';
import { buildUser } from '@/lib/testing/session';

const user = buildUser();

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('VoiceOver', () => {
  const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

  async function expectAnnouncements(messages) {
    await act(() => jest.advanceTimersByTimeAsync(2_000));
    // Android reads the live regions itself.
    const expectedMessages = Platform.OS === 'ios' ? messages : [];
    expect(announceMock.mock.calls.map(([message]) => message)).toEqual(expectedMessages);
  }

  async function openCalculator() {
    await launchApp({ initialUrl: '/calculator' });
    await fillFields({ Balance: '5000', Riesgo: '1' });
  }

  beforeEach(() => announceMock.mockClear());

  it("hears the calculator's result once the typing pauses", async () => {
    await openCalculator();

    await fillFields({ Stop: '5' });
    await fillFields({ Stop: '50' });

    await expectAnnouncements(['Tamaño de la posición: 0.10 lotes']);
  });

  it('hears that the risk is insufficient', async () => {
    await openCalculator();

    await fillFields({ Stop: '5000' });

    await expectAnnouncements(['Riesgo insuficiente para 0.01 lotes']);
  });

  it('hears the distance between two prices', async () => {
    await launchApp({ initialUrl: '/calculator' });
    fireEvent.press(await screen.findByText('Por precio'));

    await fillFields({ Entrada: '1.1050', Stop: '1.1000' });

    await expectAnnouncements(['Distancia: 50 pips']);
  });

  it('hears nothing from a screen that is covered', async () => {
    await openCalculator();
    await fillFields({ Stop: '50' });

    act(() => router.push('/glossary'));

    await expectAnnouncements([]);
  });

  it('hears the week that the Calendar moves to, and not the one it opens at', async () => {
    await launchApp({ initialUrl: '/calendar', server: serveEvents([]) });
    await expectAnnouncements([]);

    await pressButton('Semana siguiente');

    await expectAnnouncements([expect.stringMatching(/^17.*23 ene/)]);
  });

  it("hears an event's actual when it is released", async () => {
    const server = serveEvents([buildEvent()]);
    await launchApp({ initialUrl: '/events/cpi', server });
    await screen.findByText('En 12 min');

    serveEvents([buildReleasedEvent()], server);
    await act(async () => server.sendUpdate({ type: 'calendar' }));

    await screen.findByText('0.4%');
    await expectAnnouncements(['Actual 0.4%']);
  });

  it('hears that a question is too long', async () => {
    await launchApp({ initialUrl: '/assistant', server: new AssistantServer(), user });

    await fillFields({ 'Tu pregunta': 'a'.repeat(501) });

    await expectAnnouncements(['Acorta tu pregunta para enviarla']);
  });

  it('hears once that the connection is lost, whatever the number of banners', async () => {
    const { server } = await launchApp();
    act(() => router.push('/glossary'));

    await act(async () => server.setOffline(true));

    await expectAnnouncements(['Sin conexión']);
  });

  it("hears the onboarding's page", async () => {
    await launchApp({ isOnboarded: false });
    const contentOffset = { x: Dimensions.get('window').width };

    fireEvent.scroll(screen.getByTestId('onboarding-pager'), { nativeEvent: { contentOffset } });

    await expectAnnouncements(['Página 2 de 3']);
  });
});

describe('a full-screen state scrolls, for the largest text', () => {
  const ERROR_TITLE = 'No pudimos cargar el contenido';

  function isInScrollView(element) {
    return element !== null && (element.type === 'RCTScrollView' || isInScrollView(element.parent));
  }

  function createServerWithoutModel() {
    const server = new AssistantServer();
    server.quota.isAvailable = false;
    return server;
  }

  const createEmptyServer = () =>
    new AssistantServer().on('get', '/me/bookmarks', () => ({ items: [], nextCursor: null }));
  const createFailingServer = () => new FakeServer();

  it.each([
    ['/assistant', 'El asistente no está disponible', createServerWithoutModel],
    ['/assistant?conversationId=saved', ERROR_TITLE, createFailingServer],
    ['/conversations', 'Haz tu primera pregunta', createEmptyServer],
    ['/bookmarks', 'Aún no has guardado nada', createEmptyServer],
    ['/glossary', ERROR_TITLE, createFailingServer],
    ['/chart?symbol=UNKNOWN', 'No tenemos ese instrumento', createMarketServer],
  ])('on %s: %s', async (initialUrl, title, createServer) => {
    await launchApp({ initialUrl, server: createServer(), user });

    expect(isInScrollView(await screen.findByText(title))).toBe(true);
  });

  it("on a guest's bookmarks", async () => {
    await launchApp({ initialUrl: '/bookmarks' });

    expect(isInScrollView(await screen.findByText('Guarda artículos para después'))).toBe(true);
  });
});
