// The configuration file: defaults, secrets, encodings, and errors that name their field.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { loadConfig } from '../../gateway/config.js';
import { createKey } from '../servers/gateway.js';
import { createTempDirectory, removeDirectory } from '../servers/resources.js';

const directory = await createTempDirectory();
const configPath = path.join(directory, 'gateway.json');
const key = createKey();
const source = { protocol: 'opcua', endpoint: 'opc.tcp://127.0.0.1:4840' };
const minimalConfig = { keys: [key], dataDir: './data', sources: { line: source } };

function loadContent(content) {
  writeFileSync(configPath, content);
  return loadConfig(configPath);
}

const loadWith = (overrides) => loadContent(JSON.stringify({ ...minimalConfig, ...overrides }));
const withSource = (overrides) => ({ sources: { line: { ...source, ...overrides } } });

after(() => removeDirectory(directory));

describe('loadConfig', () => {
  it('listens on loopback by default', () => {
    assert.deepEqual(loadWith({}).listen, { host: '127.0.0.1', port: 8420 });
  });

  it('signs and encrypts OPC UA by default', () => {
    assert.equal(loadWith({}).sources.line.security, 'SignAndEncrypt');
  });

  it('expires share links after 30 days by default', () => {
    assert.equal(loadWith({}).uploads.expiryDays, 30);
  });

  it('resolves paths against the directory of the file', () => {
    assert.equal(loadWith({}).dataDir, path.join(directory, 'data'));
  });

  it('reads a secret from the environment', () => {
    process.env.SIGHTGLASS_TEST_KEY = key;
    assert.deepEqual(loadWith({ keys: [{ env: 'SIGHTGLASS_TEST_KEY' }] }).keys, [key]);
  });

  const markedText = `\uFEFF${JSON.stringify({ ...minimalConfig, dataDir: 'données' })}`;
  for (const [encoding, content] of [
    ['UTF-8', Buffer.from(markedText)],
    ['UTF-16LE', Buffer.from(markedText, 'utf16le')],
    ['UTF-16BE', Buffer.from(markedText, 'utf16le').swap16()],
  ]) {
    it(`reads ${encoding} with a byte-order mark`, () => {
      assert.equal(path.basename(loadContent(content).dataDir), 'données');
    });
  }

  it('asks for UTF-8 when the file has another encoding', () => {
    const content = Buffer.from(markedText.slice(1), 'latin1');
    assert.throws(() => loadContent(content), /dataDir: .*save the file as UTF-8/);
  });

  it('does not quote a key in a syntax error', () => {
    assert.throws(
      () => loadContent(`{ "keys": ["${key}",] }`),
      ({ message }) => message.includes('JSON') && !message.includes(key.slice(-6)),
    );
  });

  for (const [title, overrides, expectedMessage] of [
    ['missing keys', { keys: undefined }, /^keys: /],
    ['an empty list of keys', { keys: [] }, /^keys: At least one key/],
    ['a short key', { keys: [key, 'short'] }, /^keys\[1\]: .*24 characters/],
    ['a key that cannot be a header', { keys: [`${key}水`] }, /^keys\[0\]: .*ASCII/],
    ['an unset variable', { keys: [{ env: 'SIGHTGLASS_UNSET' }] }, /^keys\[0\]: .*_UNSET is not/],
    ['a port out of range', { listen: { port: 70_000 } }, /^listen\.port: /],
    ['a misspelt field', { allowedOrigin: [] }, /allowedOrigin/],
    ['a wildcard origin', { allowedOrigins: ['*'] }, /^allowedOrigins\[0\]: /],
    ['an origin with a path', { allowedOrigins: ['http://localhost/a'] }, /^allowedOrigins\[0\]: /],
    ['no sources', { sources: {} }, /^sources: At least one source/],
    ['a source name with a slash', { sources: { 'a/b': source } }, /^sources\["a\/b"\]: A source/],
    ['an unknown protocol', withSource({ protocol: 'modbus' }), /^sources\.line\.protocol: /],
    ['an HTTP endpoint', withSource({ endpoint: 'http://localhost' }), /^sources\.line\.endpoint/],
    ['an unknown security mode', withSource({ security: 'none' }), /^sources\.line\.security: /],
    ['a DA source with no wrapper', withSource({ protocol: 'opcda' }), /^sources\.line\.wrapper: /],
    [
      'an ODBC source with no tables',
      { sources: { mes: { protocol: 'odbc', dialect: 'sqlite', connectionString: 'DSN=mes' } } },
      /^sources\.mes\.tables: /,
    ],
  ]) {
    it(`names the field for ${title}`, () => {
      assert.throws(() => loadWith(overrides), { message: expectedMessage });
    });
  }
});

describe('command line', () => {
  const mainPath = path.join(import.meta.dirname, '../../gateway/main.js');
  const runGateway = (...args) =>
    spawnSync(process.execPath, [mainPath, ...args], { encoding: 'utf8', timeout: 60_000 });

  it('prints its usage without --config', () => {
    const { status, stderr } = runGateway();
    assert.equal(status, 1);
    assert.match(stderr, /^Usage: /);
  });

  it('does not start without a key', () => {
    writeFileSync(configPath, JSON.stringify({ ...minimalConfig, keys: [] }));
    const { status, stderr } = runGateway('--config', configPath);
    assert.equal(status, 1);
    assert.equal(stderr, `Cannot start with ${configPath}\nkeys: At least one key is required\n`);
  });
});
