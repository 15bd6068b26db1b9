import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import sirv from 'sirv';

import logins from '../../dev/logins.json';
import { exportApp } from './app-export';
import { launchBrowser } from './browser';
import { TestServer } from './test-server';

const ACTION_TIMEOUT_MS = 30_000;

export interface Credentials {
  email: string;
  password: string;
}

/** A role of dev/logins.json, or an account from `createAccount`. */
export type Login = keyof typeof logins | Credentials;

export interface AppOptions {
  path?: string;
  /** Starts signed in. "new" creates a free account first. */
  login?: Login | 'new';
  /** False starts a fresh install. */
  isOnboarded?: boolean;
  theme?: 'light' | 'dark';
  width?: number;
  timeZone?: string;
  locale?: string;
  /** Device settings by their name in `defineSetting`. */
  settings?: Record<string, unknown>;
  /** Runs before the first navigation, for `page.route` or `page.clock`. */
  beforeLoad?: (page: Page, garita: Garita) => Promise<unknown>;
}

/** The whole product for one test file: server, exported app and browser. */
export class Garita {
  /** Uncaught errors of the pages opened since the last `closePages`. */
  readonly pageErrors: Error[] = [];
  server!: TestServer;
  browser!: Browser;
  private appServer!: Server;

  get apiUrl(): string {
    return this.server.apiUrl;
  }

  get appUrl(): string {
    return `http://127.0.0.1:${(this.appServer.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    const exportDirectory = process.env.GARITA_APP_EXPORT ?? exportApp();
    this.server = await TestServer.start();
    this.appServer = createServer(sirv(exportDirectory, { single: true })).listen(0, '127.0.0.1');
    await once(this.appServer, 'listening');
    this.browser = await launchBrowser();
  }

  async stop(): Promise<void> {
    await this.browser?.close();
    this.appServer?.close();
    await this.server?.stop();
  }

  /** Opens the app on a new phone. `page.reload()` relaunches it with its storage. */
  async openApp(options: AppOptions = {}): Promise<Page> {
    const { path = '/', width = 390 } = options;
    const page = await this.openPage({
      baseURL: this.appUrl,
      viewport: { width, height: getPhoneHeight(width) },
      deviceScaleFactor: 2,
      colorScheme: options.theme,
      timezoneId: options.timeZone ?? 'America/Puerto_Rico',
      locale: options.locale ?? 'es-PR',
      // A document loaded while offline needs local network access to call the loopback API again.
      permissions: ['clipboard-read', 'clipboard-write', 'local-network-access'],
      storageState: {
        cookies: [],
        origins: [{ origin: this.appUrl, localStorage: await this.createStorage(options) }],
      },
    });
    await page.addInitScript((apiUrl) => {
      globalThis.garitaApiUrl = apiUrl;
    }, this.apiUrl);
    await options.beforeLoad?.(page, this);
    await page.goto(path);
    return page;
  }

  /** Opens a page of the server in a desktop window, signed in to the console as the editor. */
  async openConsole(path = '/console', options: BrowserContextOptions = {}): Promise<Page> {
    const page = await this.openPage({
      baseURL: this.apiUrl,
      viewport: { width: 1280, height: 860 },
      locale: 'es-PR',
      ...options,
    });
    await page.goto('/console');
    const signInUrl = page.url();
    await page.getByLabel('Correo').fill(logins.editor.email);
    await page.getByLabel('Contraseña').fill(logins.editor.password);
    await page.getByRole('button', { name: 'Iniciar sesión' }).click();
    await page.waitForURL((url) => url.href !== signInUrl);
    await page.goto(path);
    return page;
  }

  async closePages(): Promise<void> {
    await Promise.all(this.browser.contexts().map((context) => context.close()));
    this.pageErrors.length = 0;
  }

  /** Calls the API and returns the parsed body. It throws for an error status. */
  async requestApi<Body>(
    method: string,
    path: string,
    { token, body }: { token?: string; body?: unknown } = {},
  ): Promise<Body> {
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  async createAccount(): Promise<Credentials> {
    const body = { email: `ana.${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
    await this.requestApi('POST', '/auth/sign-up', { body });
    return body;
  }

  /** Signs in through the API and returns the session token. */
  async createToken(login: Login): Promise<string> {
    const body = typeof login === 'string' ? logins[login] : login;
    return (await this.requestApi<{ token: string }>('POST', '/auth/sign-in', { body })).token;
  }

  private async openPage(options: BrowserContextOptions): Promise<Page> {
    const context = await this.browser.newContext(options);
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    page.on('pageerror', (error) => this.pageErrors.push(error));
    return page;
  }

  private async createStorage({ login, isOnboarded = true, settings }: AppOptions) {
    const entries = Object.entries({ hasCompletedOnboarding: isOnboarded, ...settings }).map(
      ([name, value]) => ({ name: `settings.${name}`, value: JSON.stringify(value) }),
    );
    if (login) {
      const token = await this.createToken(login === 'new' ? await this.createAccount() : login);
      const user = await this.requestApi('GET', '/me', { token });
      entries.push(
        { name: 'garita.token', value: token },
        { name: 'account.user', value: JSON.stringify(user) },
      );
    }
    return entries;
  }
}

function getPhoneHeight(width: number): number {
  if (width < 360) {
    return 568;
  }
  return width < 420 ? 844 : 932;
}
