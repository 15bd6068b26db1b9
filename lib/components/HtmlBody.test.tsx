import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/lib/testing/render-app';

import { HtmlBody } from './HtmlBody';

async function renderBody(services = {}) {
  const onTermPress = jest.fn();
  const app = await renderApp(<HtmlBody html="<p>Hola</p>" onTermPress={onTermPress} />, {
    services,
  });
  const webView = await screen.findByTestId('web-view');
  const sendMessage = (message) => fireEvent(webView, 'message', JSON.stringify(message));
  return { webView, sendMessage, onTermPress, openUrl: app.services.openUrl };
}

it('takes the height that the page reports', async () => {
  const { webView, sendMessage } = await renderBody();

  sendMessage({ type: 'height', height: 640 });

  expect(webView).toHaveStyle({ height: 640 });
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('reports a tapped glossary term', async () => {
  const { sendMessage, onTermPress } = await renderBody();

  sendMessage({ type: 'term', termId: 'pip' });

  expect(onTermPress).toHaveBeenCalledWith('pip');
});

it('opens a web link outside the app', async () => {
  const { sendMessage, openUrl } = await renderBody();

  sendMessage({ type: 'link', url: 'https://example.com/minutas' });

  expect(openUrl).toHaveBeenCalledWith('https://example.com/minutas');
});

it('refuses a link with another scheme and says so', async () => {
  const { sendMessage, openUrl } = await renderBody();

  sendMessage({ type: 'link', url: 'file:///notes.txt' });

  expect(await screen.findByText('No pudimos abrir el enlace.')).toBeOnTheScreen();
  expect(openUrl).not.toHaveBeenCalled();
});

it('shows the text when the typeface cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const { webView } = await renderBody({ readFontAsDataUrl: () => Promise.reject(new Error()) });

  expect(webView.props.source.html).toContain('<p>Hola</p>');
});
