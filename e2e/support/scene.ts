import type { Page } from 'playwright-core';

import type { AppOptions, Garita } from './garita';

/** One screenshot. A file in e2e/screenshots exports `scenes: Scene[]`. */
export interface Scene extends Omit<AppOptions, 'theme' | 'width'> {
  name: string;
  /** Captures this page of the server, whole and signed in as the editor, instead of the app. */
  consolePath?: string;
  /** Brings the loaded page to the state to capture. It runs once for each theme and width. */
  prepare?: (page: Page, garita: Garita) => Promise<unknown>;
  /** Captures skeletons and spinners instead of waiting for them to go. */
  isLoading?: boolean;
}
