import { stallRequests } from '../support/network';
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
  { name: 'console-list', consolePath: '/console/glossary-term/list' },
  {
    name: 'console-form',
    consolePath: '/console/glossary-term/list',
    prepare: (page) => page.getByRole('link', { name: 'AEE' }).click(),
  },
];
