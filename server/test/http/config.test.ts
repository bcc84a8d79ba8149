import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';

import { readServerConfig } from '../../src/config';

const DATABASE_URL = 'postgres://user:secret@127.0.0.1/siskin';

describe('readServerConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    const { host, port, trustedProxies } = readServerConfig({ DATABASE_URL });
    assert.deepEqual([host, port, trustedProxies], ['127.0.0.1', 8787, []]);
  });

  it('treats an empty variable as unset', () => {
    assert.equal(readServerConfig({ DATABASE_URL, PORT: '' }).port, 8787);
  });

  it('accepts a database URL that names a Unix socket', () => {
    const databaseUrl = 'postgresql:///siskin?host=/var/run/postgresql';
    assert.equal(readServerConfig({ DATABASE_URL: databaseUrl }).databaseUrl, databaseUrl);
  });

  it('splits the list of trusted proxies', () => {
    const config = readServerConfig({ DATABASE_URL, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });
    assert.deepEqual(config.trustedProxies, ['10.0.0.0/8', '::1']);
  });

  it('gives each worker one thread when there are more workers than cores', () => {
    const WORKER_COUNT = String(availableParallelism() + 1);
    assert.equal(readServerConfig({ DATABASE_URL, WORKER_COUNT }).workerThreadCount, 1);
  });

  it('takes WORKER_THREAD_COUNT in place of the cores per worker', () => {
    assert.equal(readServerConfig({ DATABASE_URL, WORKER_THREAD_COUNT: '6' }).workerThreadCount, 6);
  });

  it('does not repeat the password of an invalid DATABASE_URL', () => {
    assert.throws(
      () => readServerConfig({ DATABASE_URL: 'mysql://user:secret@127.0.0.1/siskin' }),
      (error: Error) => !error.message.includes('secret'),
    );
  });

  for (const [name, value] of Object.entries({
    DATABASE_URL: '',
    PORT: '70000',
    RATE_LIMIT_PER_MINUTE: '0',
    OFFER_MAX_AGE_DAYS: 'two weeks',
    WORKER_COUNT: '1.5',
    WORKER_THREAD_COUNT: '0',
    TRUSTED_PROXIES: 'proxy.example.com',
    TLS_KEY_FILE: 'missing.pem',
    LOG_LEVEL: 'verbose',
  })) {
    it(`names ${name} when it is "${value}"`, () => {
      assert.throws(() => readServerConfig({ DATABASE_URL, [name]: value }), {
        message: new RegExp(`^${name} must`),
      });
    });
  }

  it('refuses a certificate without its key', () => {
    const TLS_CERTIFICATE_FILE = fileURLToPath(import.meta.url);
    assert.throws(() => readServerConfig({ DATABASE_URL, TLS_CERTIFICATE_FILE }), /set together/);
  });
});
