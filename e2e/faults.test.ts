import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import type { Page, Route } from 'playwright-core';

import { rewriteReplies, type StringRewriter } from './faults/rewrite-replies';
import { APP_ROUTES, createRecords, type RecordIds } from './faults/routes';
import { walkScreens, type VisitedScreen } from './faults/walk-screens';
import { failRequests, setServerUnreachable } from './support/network';
import { setUpGarita } from './support/set-up-garita';

const UNKNOWN_VALUE = 'future_value';
const MARKUP = '"><img data-injected src=x>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;img data-injected src=x&gt;';
const TEXT_PROPERTY_NAMES = new Set([
  'aliases',
  'authorRole',
  'definition',
  'displayName',
  'explanation',
  'heading',
  'label',
  'message',
  'name',
  'reply',
  'subject',
  'summary',
  'text',
  'title',
  'topic',
]);
const DEFECT_PATTERN = /Algo salió mal|undefined|\bnull\b|NaN|Invalid Date|\[object |future_value/;
const FAILURE_STATE_PATTERN = /Sin conexión|Nada guardado todavía|Reintentar/;
/** The dev menu's button and an exit button alone take this many lines. */
const BLANK_SCREEN_LINE_COUNT = 2;

const garita = setUpGarita();
let recordIds: Promise<RecordIds> | undefined;

function getRecordIds(): Promise<RecordIds> {
  return (recordIds ??= createRecords(garita));
}

/** Walks the member's routes and then the guest's, each on a new phone with an empty cache. */
async function walkWithFault(
  injectFault: (page: Page) => Promise<unknown>,
  { shouldWaitForLoad = true } = {},
): Promise<VisitedScreen[]> {
  const ids = await getRecordIds();
  const screens: VisitedScreen[] = [];
  for (const visitor of ['member', 'guest'] as const) {
    const login = visitor === 'member' ? 'premium' : undefined;
    const page = await garita.openApp({ login, beforeLoad: injectFault });
    screens.push(...(await walkScreens(page, { visitor, ids, shouldWaitForLoad })));
    await page.close();
  }
  return screens;
}

function findLines(screens: VisitedScreen[], pattern: RegExp): string[] {
  return screens.flatMap(({ path, content }) =>
    content
      .split('\n')
      .filter((line) => pattern.test(line))
      .map((line) => `${path}: ${line}`),
  );
}

function findDefects(screens: VisitedScreen[]): string[] {
  const blankScreens = screens.filter(
    ({ content }) => content.split('\n').length <= BLANK_SCREEN_LINE_COUNT,
  );
  return [
    ...findLines(screens, DEFECT_PATTERN),
    ...blankScreens.map(({ path }) => `${path}: blank`),
  ];
}

/** Of every five requests, one is refused and one gets a proxy's error page. */
function createFlappingHandler(): (route: Route) => Promise<void> {
  let requestCount = 0;
  return (route) => {
    switch (requestCount++ % 5) {
      case 0:
        return route.abort('connectionreset');
      case 2:
        return route.fulfill({
          status: 502,
          headers: { 'Access-Control-Allow-Origin': '*' },
          body: '<h1>Bad Gateway</h1>',
        });
      default:
        return route.continue();
    }
  };
}

test('the walk lists every route of app/', () => {
  const routeNames = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\(\w+\)\/|\.tsx$/g, ''));

  assert.deepEqual(new Set(APP_ROUTES.map((route) => route.name)), new Set(routeNames));
});

test('every screen survives an absent server', async () => {
  const screens = await walkWithFault((page) => setServerUnreachable(page, garita, true));

  assert.deepEqual(findDefects(screens), []);
});

test('every screen survives a server that answers 500', async () => {
  const screens = await walkWithFault((page) => failRequests(page, garita, '/'));

  assert.deepEqual(findDefects(screens), []);
});

test('every screen can be left while a slow server has not answered', async () => {
  // The health probe passes, so that a timeout does not turn this into the absent server.
  const stallAllButHealth = (page: Page) =>
    page.route(
      (url) => url.origin === garita.apiUrl && url.pathname !== '/health',
      () => {},
    );

  const screens = await walkWithFault(stallAllButHealth, { shouldWaitForLoad: false });

  assert.deepEqual(findDefects(screens), []);
});

test('every screen survives a flapping server, and recovers without a relaunch', async () => {
  const options = { visitor: 'member', ids: await getRecordIds() } as const;
  const page = await garita.openApp({
    login: 'premium',
    beforeLoad: (page) => page.route(`${garita.apiUrl}/**`, createFlappingHandler()),
  });
  assert.deepEqual(findDefects(await walkScreens(page, options)), []);

  await page.unrouteAll();
  await page
    .getByText(/^Sin conexión/)
    .filter({ visible: true })
    .waitFor({ state: 'hidden' });

  const screens = await walkScreens(page, options);
  assert.deepEqual(findLines(screens, FAILURE_STATE_PATTERN), []);
  assert.equal(
    screens.filter(({ isSheet }) => isSheet).length,
    APP_ROUTES.filter(({ sheetButtonName }) => sheetButtonName).length,
  );
});

// An unknown tier locks the premium screens, so the other enums are tried without it.
const ENUM_SELECTIONS: Record<string, (enumName?: string) => boolean> = {
  'the tier': (enumName) => enumName === 'Tier',
  'every other enum': (enumName) => enumName !== 'Tier',
};

for (const [description, isSelected] of Object.entries(ENUM_SELECTIONS)) {
  test(`every screen survives an unknown value of ${description}`, async () => {
    const replaceEnumValue: StringRewriter = (value, schema) =>
      (schema.enum ?? schema.const) && isSelected(schema.title) ? UNKNOWN_VALUE : value;

    const screens = await walkWithFault((page) => rewriteReplies(page, garita, replaceEnumValue));

    assert.deepEqual(findDefects(screens), []);
  });
}

test('markup in a text field stays text on every screen and in the chart', async () => {
  const insertMarkup: StringRewriter = (value, schema, propertyName) => {
    if (propertyName === 'body') {
      return `<p>${ESCAPED_MARKUP}</p>${value}`;
    }
    return TEXT_PROPERTY_NAMES.has(propertyName) && !schema.enum ? MARKUP + value : value;
  };

  const screens = await walkWithFault((page) => rewriteReplies(page, garita, insertMarkup));

  const injectedPaths = screens.filter((screen) => screen.injectedElementCount > 0);
  assert.deepEqual(
    injectedPaths.map(({ path }) => path),
    [],
  );
  assert.notDeepEqual(findLines(screens, /<img data-injected src=x>/), []);
});
