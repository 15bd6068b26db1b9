import { failRequests, setOffline, stallRequests } from '../support/network';
import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'list', path: '/glossary' },
  {
    name: 'search',
    path: '/glossary',
    prepare: (page) => page.getByRole('searchbox').fill('stop'),
  },
  {
    name: 'no-results',
    path: '/glossary',
    prepare: (page) => page.getByRole('searchbox').fill('contango'),
  },
  {
    name: 'term',
    path: '/glossary',
    prepare: (page) => page.getByRole('button', { name: /^AEE/ }).click(),
  },
  {
    name: 'loading',
    path: '/glossary',
    isLoading: true,
    beforeLoad: (page, garita) => stallRequests(page, garita, '/glossary'),
  },
  {
    name: 'error',
    path: '/glossary',
    beforeLoad: (page, garita) => failRequests(page, garita, '/glossary'),
  },
  {
    name: 'offline',
    path: '/glossary',
    async prepare(page) {
      await page.getByRole('button', { name: /^AEE/ }).waitFor();
      await setOffline(page, true);
    },
  },
  { name: 'console-list', consolePath: '/console/glossary-term/list' },
  {
    name: 'console-form',
    consolePath: '/console/glossary-term/list',
    prepare: (page) => page.getByRole('link', { name: 'AEE' }).click(),
  },
];
