import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { DEFAULT_DATABASE_URL, readConfig } from './config';

describe('readConfig', () => {
  it('uses the default of an empty variable', () => {
    assert.equal(readConfig({ DATABASE_URL: '' }).databaseUrl, DEFAULT_DATABASE_URL);
  });

  it('splits a list at commas', () => {
    const { trustedProxies } = readConfig({ TRUSTED_PROXIES: 'loopback, 192.0.2.0/24' });
    assert.deepEqual(trustedProxies, ['loopback', '192.0.2.0/24']);
  });

  it('names an invalid variable', () => {
    assert.throws(() => readConfig({ PORT: 'eighty' }), /PORT/);
  });
});
