import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';

import { Garita } from './garita';

/** Starts the product for the calling test file. An uncaught error in a page fails its test. */
export function setUpGarita(): Garita {
  const garita = new Garita();
  before(() => garita.start());
  afterEach(async () => {
    const pageErrors = garita.pageErrors.map((error) => error.stack ?? error.message);
    await garita.closePages();
    assert.deepEqual(pageErrors, []);
  });
  after(() => garita.stop());
  return garita;
}
