import { AccessibilityInfo, Platform } from 'react-native';

import { renderApp } from '@/lib/testing/render-app';

import { Notice } from './Notice';
import { TextField } from './TextField';

const MESSAGE = 'Escribe tu correo.';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
const listAnnouncements = () => announceMock.mock.calls.map(([message]) => message);

beforeEach(() => announceMock.mockClear());

it.each([
  ['an error notice', <Notice key="notice" tone="error" message={MESSAGE} />],
  ['a success notice', <Notice key="notice" tone="success" message={MESSAGE} />],
  ["a field's error", <TextField key="field" label="Correo" error={MESSAGE} />],
])('announces %s on iOS only', async (_, element) => {
  await renderApp(element);

  expect(listAnnouncements()).toEqual(Platform.OS === 'ios' ? [MESSAGE] : []);
});

it.each([
  ['an informational notice', <Notice key="notice" message={MESSAGE} />],
  ["a field's hint", <TextField key="field" label="Correo" hint={MESSAGE} />],
])('does not announce %s', async (_, element) => {
  await renderApp(element);

  expect(listAnnouncements()).toEqual([]);
});
