import { expect, test } from 'vitest';
import { readConfig } from './config';
import { connectionSettingsOf } from './database/postgres-connection';
import { transportSecurityOf } from './http/transport-security';

const store = { S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' };

test.each([
  [{ PORT: 'http' }, /^PORT: /],
  [{ DATABASE_URL: 'mysql://user:secret@db/app' }, /^DATABASE_URL: expected postgres:\/\/USER/],
  [{ TLS_CERT_FILE: 'site.crt' }, /^TLS_KEY_FILE: needed with TLS_CERT_FILE/],
  [{ TLS_PROXY: 'true' }, /^TLS_PROXY: /],
  [{ S3_URL: 'https://store.example/media' }, /^S3_ACCESS_KEY_ID: needed with S3_URL/],
  [{ S3_URL: 'store', ...store }, /^S3_URL: expected/],
  [{ S3_URL: 'http://store.example/media', ...store }, /^S3_URL: .* needs https/],
])('%j is refused by name', (variables, message) => {
  expect(() => readConfig(variables)).toThrow(message);
});

test('listening beyond loopback needs TLS, a declared proxy or the demo', () => {
  const check = (variables, options) => () => transportSecurityOf(readConfig(variables, options));
  for (const HOST of ['0.0.0.0', '::', '10.0.0.1', 'localhost.example']) expect(check({ HOST })).toThrow(/^HOST: /);
  for (const HOST of ['127.0.0.2', '::1', 'localhost']) expect(check({ HOST })).not.toThrow();
  expect(check({ HOST: '0.0.0.0', TLS_PROXY: '10.0.0.1, 10.0.1.0/24' })).not.toThrow();
  expect(check({ HOST: '0.0.0.0' }, { demo: true })).not.toThrow();
  expect(check({ TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json' })).toThrow(/^TLS_CERT_FILE/);
});

test.each([
  ['postgres://app@db.example/app', { host: 'db.example' }],
  ['postgres://app@10.0.0.5/app', { host: '10.0.0.5' }],
  ['postgres://app@localhost/app?host=db.example', { host: 'db.example' }],
  ['postgres://app@127.0.0.1/app?sslmode=verify-full', { host: '127.0.0.1' }],
  ['postgres://app@db.example/app?sslmode=disable', false],
  ['postgres://app@[::1]/app', false],
  ['postgres://app@localhost/app?host=/run/postgresql', false],
])('TLS to %s is %j', (url, ssl) => {
  expect(connectionSettingsOf(url).ssl).toEqual(ssl);
});
