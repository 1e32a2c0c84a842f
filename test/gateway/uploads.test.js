// Uploads and their share links.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readdir, utimes } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { startGateway } from '../servers/gateway.js';
import { createUnreachableSources, postJson, stopAfterTest, waitUntil } from './support.js';

const MEGABYTE = 1024 * 1024;
const SECONDS_PER_DAY = 24 * 60 * 60;
const PNG = Buffer.concat([Buffer.from('89504e470d0a1a0a', 'hex'), randomBytes(100)]);
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.mp4"\r\n\r\n';
const sources = await createUnreachableSources();

function createMp4(sizeBytes = 1000) {
  return Buffer.concat([Buffer.from('\0\0\0\x18ftypisom'), randomBytes(sizeBytes)], sizeBytes);
}

const getUploadUrl = (gateway) => `${gateway.getBaseUrl('line')}/upload`;
const getUploadDirectory = (gateway) => path.join(gateway.dataDir, 'uploads');
const listFiles = (gateway) => readdir(getUploadDirectory(gateway));
const getStatus = async (url) => (await fetch(url, { method: 'HEAD' })).status;

async function listPartialFiles(gateway) {
  return (await listFiles(gateway)).filter((fileName) => fileName.endsWith('.part'));
}

async function uploadFile(gateway, content, options = {}) {
  const { key = gateway.key, field = 'file', fileName = 'capture.mp4' } = options;
  const body = new FormData();
  body.append(field, new Blob([content], { type: 'video/mp4' }), fileName);
  const headers = { Authorization: `Bearer ${key}` };
  const response = await fetch(getUploadUrl(gateway), { method: 'POST', headers, body });
  return { status: response.status, ...(await response.json()) };
}

/** Sends the start of an upload, and resolves with the open request once a partial file exists. */
async function startUnfinishedUpload(gateway, chunks = [PART_HEADER, createMp4()]) {
  const request = http.request(getUploadUrl(gateway), {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${gateway.key}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    },
  });
  request.on('error', () => {}); // Every caller breaks the connection.
  chunks.forEach((chunk) => request.write(chunk));
  await waitUntil(async () => (await listPartialFiles(gateway)).length === 1);
  return request;
}

describe('uploads', () => {
  let gateway;

  before(async () => {
    gateway = await startGateway({ sources, uploads: { maxFileMegabytes: 1 } });
  });
  after(() => gateway.stop());

  for (const [expectedType, content] of [
    ['video/mp4', createMp4(MEGABYTE)],
    ['image/png', PNG],
  ]) {
    it(`serves ${expectedType} at the link, with no key`, async () => {
      const response = await fetch((await uploadFile(gateway, content)).remoteUrl);
      assert.equal(response.headers.get('Content-Type'), expectedType);
      assert.ok(content.equals(Buffer.from(await response.arrayBuffer())));
    });
  }

  it('builds the link from the address called and a random name, never the file name', async () => {
    const { remoteUrl } = await uploadFile(gateway, PNG, { fileName: '../../index.html' });
    assert.match(remoteUrl, new RegExp(`^${gateway.url}/shared/[0-9a-f]{32}\\.png$`));
  });

  it('serves byte ranges, so that a player can seek', async () => {
    const content = createMp4();
    const { remoteUrl } = await uploadFile(gateway, content);
    const response = await fetch(remoteUrl, { headers: { Range: 'bytes=100-199' } });
    assert.equal(response.status, 206);
    assert.deepEqual(Buffer.from(await response.arrayBuffer()), content.subarray(100, 200));
  });

  it('serves nothing but uploads', async () => {
    assert.equal(
      await getStatus(`${gateway.url}/shared/..%2Fpki%2Fown%2Fcerts%2Fgateway.pem`),
      404,
    );
  });

  for (const [title, content, options, expectedError] of [
    ['a wrong key', PNG, { key: 'wrong' }, [401, 'AUTH']],
    ['another field name', PNG, { field: 'video' }, [400, 'BAD_REQUEST']],
    ['HTML named as an MP4', '<html><script></script></html>', {}, [415, 'UNSUPPORTED_TYPE']],
    ['an empty file', '', {}, [415, 'UNSUPPORTED_TYPE']],
    ['a file one byte over the limit', createMp4(MEGABYTE + 1), {}, [413, 'TOO_LARGE']],
    ['a file far over the limit', createMp4(30 * MEGABYTE), {}, [413, 'TOO_LARGE']],
  ]) {
    it(`refuses ${title} and stores nothing`, async () => {
      const expectedFiles = await listFiles(gateway);
      const { status, error } = await uploadFile(gateway, content, options);
      assert.deepEqual([status, error.code], expectedError);
      assert.deepEqual(await listFiles(gateway), expectedFiles);
    });
  }

  it('refuses a body that is not multipart', async () => {
    assert.equal((await postJson(getUploadUrl(gateway), gateway.key, {})).status, 400);
  });

  for (const [title, finishRequest, chunks] of [
    ['the client disconnects within the file', (request) => request.destroy()],
    ['the client disconnects before the file', (request) => request.destroy(), ['--b\r\n']],
    ['the body ends before its closing boundary', (request) => request.end()],
  ]) {
    it(`leaves no file when ${title}`, async () => {
      const expectedFiles = await listFiles(gateway);
      finishRequest(await startUnfinishedUpload(gateway, chunks));
      await waitUntil(async () => (await listPartialFiles(gateway)).length === 0);
      assert.deepEqual(await listFiles(gateway), expectedFiles);
    });
  }

  it('removes a partial file after a crash', async () => {
    await startUnfinishedUpload(gateway);
    await gateway.restart();
    assert.deepEqual(await listPartialFiles(gateway), []);
  });

  it('keeps a link across a restart', async () => {
    const { remoteUrl } = await uploadFile(gateway, PNG);
    await gateway.restart();
    assert.equal(await getStatus(remoteUrl), 200);
  });

  it('deletes a file that is over 30 days old', async () => {
    const fileName = path.basename((await uploadFile(gateway, PNG)).remoteUrl);
    const storedSeconds = Date.now() / 1000 - 30 * SECONDS_PER_DAY - 1;
    await utimes(path.join(getUploadDirectory(gateway), fileName), storedSeconds, storedSeconds);
    await gateway.restart();
    assert.ok(!(await listFiles(gateway)).includes(fileName));
  });
});

describe('upload settings', () => {
  const startWith = (context, config) =>
    stopAfterTest(context, startGateway({ sources, ...config }));

  it('puts links on publicUrl', async (context) => {
    const gateway = await startWith(context, { publicUrl: 'https://example.com/plant/' });
    const { remoteUrl } = await uploadFile(gateway, PNG);
    assert.match(remoteUrl, /^https:\/\/example\.com\/plant\/shared\/\w+\.png$/);
  });

  it('refuses a file past the quota, and still takes one that fits', async (context) => {
    const gateway = await startWith(context, { uploads: { maxTotalMegabytes: 3 } });
    const statuses = [];
    for (const megabytes of [2, 2, 1]) {
      statuses.push((await uploadFile(gateway, createMp4(megabytes * MEGABYTE))).status);
    }
    assert.deepEqual(statuses, [200, 507, 200]);
  });

  it('counts stored files against the quota after a restart', async (context) => {
    const gateway = await startWith(context, { uploads: { maxTotalMegabytes: 1 } });
    await uploadFile(gateway, createMp4(MEGABYTE));
    await gateway.restart();
    assert.equal((await uploadFile(gateway, PNG)).error.code, 'STORAGE_FULL');
  });

  it('expires a link while running, and says so', async (context) => {
    const gateway = await startWith(context, { uploads: { expiryDays: 1 / SECONDS_PER_DAY } });
    const { remoteUrl } = await uploadFile(gateway, PNG);
    await waitUntil(async () => (await getStatus(remoteUrl)) === 404);
    assert.match(await (await fetch(remoteUrl)).text(), /This link has expired/);
  });
});
