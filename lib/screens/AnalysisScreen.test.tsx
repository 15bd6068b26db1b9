import { screen, userEvent } from '@testing-library/react-native';

import { buildArticle, FakeArticleServer } from '@/lib/articles/testing/articles';
import { renderApp } from '@/lib/testing/render-app';

import { AnalysisScreen } from './AnalysisScreen';

const section = { heading: 'Niveles', text: 'Oro: 2,655 y 2,698.' };
const premarket = buildArticle({ kind: 'premarket', sections: [section] });

it('shows the newest pre-market as a briefing', async () => {
  await renderApp(<AnalysisScreen />, { server: new FakeArticleServer([premarket]) });

  expect(await screen.findByText(section.text)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: section.heading })).toBeOnTheScreen();
});

it('shows only the summary of a locked briefing', async () => {
  const server = new FakeArticleServer([{ ...premarket, isPremium: true }]);
  await renderApp(<AnalysisScreen />, { server });

  expect(await screen.findByText(premarket.summary)).toBeOnTheScreen();
  expect(screen.getByText('Premium')).toBeOnTheScreen();
  expect(screen.queryByText(section.text)).toBeNull();
});

it('opens the article from the briefing', async () => {
  const app = await renderApp(<AnalysisScreen />, { server: new FakeArticleServer([premarket]) });

  await userEvent.press(await screen.findByRole('button', { name: 'Leer el análisis' }));

  expect(app.getPathname()).toBe(`/articles/${premarket.id}`);
});

it('labels an earlier analysis with its weekday in the device zone', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-13T15:00:00Z') });
  const earlier = buildArticle({ kind: 'premarket', publishedAt: '2027-01-12T02:00:00Z' });

  await renderApp(<AnalysisScreen />, { server: new FakeArticleServer([premarket, earlier]) });

  expect(await screen.findByText('Lunes 11')).toBeOnTheScreen();
});

it('shows the analyses of the selected segment', async () => {
  const close = buildArticle({ kind: 'close' });
  await renderApp(<AnalysisScreen />, { server: new FakeArticleServer([premarket, close]) });

  await userEvent.press(screen.getByRole('tab', { name: 'Cierre' }));

  expect(await screen.findByText(close.title)).toBeOnTheScreen();
  expect(screen.queryByText(premarket.title)).toBeNull();
});

it('says when an empty segment is published', async () => {
  await renderApp(<AnalysisScreen />, { server: new FakeArticleServer() });

  expect(await screen.findByText(/se publica antes de que abra/)).toBeOnTheScreen();
});
