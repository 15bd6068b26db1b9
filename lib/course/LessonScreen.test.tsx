import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { useVideoPlayer } from 'expo-video';

import { FAKE_API_URL } from '@/lib/testing/fake-server';
import { renderApp } from '@/lib/testing/render-app';
import { buildUser, STORED_TOKEN } from '@/lib/testing/session';

import { LessonScreen } from './LessonScreen';
import { createCourseServer } from './testing/course-fixtures';
import { useCourseSync } from './use-course-sync';

/** As in the app, the sync outlives each lesson's screen. */
function SyncedLayout() {
  useCourseSync();
  return <Stack />;
}

function renderLesson(id, server = createCourseServer(), user = buildUser()) {
  const options = { server, user, route: 'lessons/[id]', initialUrl: `/lessons/${id}` };
  return renderApp(<LessonScreen />, { ...options, routes: { _layout: SyncedLayout } });
}

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

const listSentChanges = (server) =>
  server
    .getRequests('patch', '/course/progress')
    .flatMap(({ body }) => body.items.map(({ lessonId, completed }) => [lessonId, completed]));

async function completeFirstLessonOffline() {
  const { server } = await renderLesson('pips');
  await screen.findByText('Pips');
  act(() => server.setOffline(true));
  await pressButton('Completar y seguir');
  return server;
}

it('completes the lesson and opens the next one', async () => {
  const app = await renderLesson('pips');

  await pressButton('Completar y seguir');

  expect(app.getPathname()).toBe('/lessons/stop');
  await waitFor(() => expect(listSentChanges(app.server)).toEqual([['pips', true]]));
});

it('marks a completed lesson as pending again', async () => {
  const { server } = await renderLesson('pips', createCourseServer(['pips']));

  await pressButton('Marcar como pendiente');

  await waitFor(() => expect(listSentChanges(server)).toEqual([['pips', false]]));
});

it('sends progress made offline when the connection returns', async () => {
  const server = await completeFirstLessonOffline();

  act(() => server.setOffline(false));

  await waitFor(() => expect(listSentChanges(server)).toEqual([['pips', true]]));
});

it('sends progress made offline at the next launch', async () => {
  await completeFirstLessonOffline();
  screen.unmount();

  const { server } = await renderLesson('stop');

  await waitFor(() => expect(listSentChanges(server)).toEqual([['pips', true]]));
});

it("does not send one account's progress as another's", async () => {
  await completeFirstLessonOffline();
  screen.unmount();

  const { server } = await renderLesson('pips', createCourseServer(), buildUser({ id: 'other' }));

  await screen.findByRole('button', { name: 'Completar y seguir' });
  expect(listSentChanges(server)).toEqual([]);
});

it('plays the video with the token in a header and not in the URL', async () => {
  await renderLesson('pips');

  await pressButton('Reproducir el video');

  expect(useVideoPlayer).toHaveBeenLastCalledWith({
    uri: `${FAKE_API_URL}/course/videos/1`,
    headers: { Authorization: `Bearer ${STORED_TOKEN}` },
  });
});

it('pauses the video when another screen opens', async () => {
  await renderLesson('pips');
  await pressButton('Reproducir el video');

  act(() => router.push('/calendar'));

  const player = jest.mocked(useVideoPlayer).mock.results.at(-1).value;
  expect(player.pause).toHaveBeenCalled();
});

it('says when a lesson no longer exists', async () => {
  await renderLesson('removed');

  expect(await screen.findByText('Esta lección ya no está')).toBeOnTheScreen();
});
