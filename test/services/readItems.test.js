import axios from 'axios';
import { readItems } from '../../services/readItems';

jest.mock('axios', () => ({ post: jest.fn() }));

const BASE_URL = 'http://127.0.0.1:8420/sources/line-a';
const ITEMS = [{ id: '0', address: 'ns=2;s=Line1.Units' }];

function readWithResponse(data, { status = 200, key } = {}) {
  axios.post.mockResolvedValue({ status, data });
  return readItems({ baseUrl: BASE_URL, key }, ITEMS);
}

test.each([
  ['a key is sent as a bearer token', 'abc', { Authorization: 'Bearer abc' }],
  ['a connection without a key sends no header', undefined, {}],
])('%s', async (name, key, headers) => {
  await readWithResponse({ items: [] }, { key });
  expect(axios.post).toHaveBeenLastCalledWith(
    `${BASE_URL}/read`,
    { items: ITEMS },
    expect.objectContaining({ headers: { Accept: '*/*', ...headers } }),
  );
});

test.each([200, 401, 500])('an error body counts under HTTP status %i', async (status) => {
  const error = { code: 'AUTH', message: 'Wrong key' };
  await expect(readWithResponse({ error }, { status })).rejects.toMatchObject(error);
});

test.each(['<html>Sign in</html>', '', null, [], { items: 'none' }, { error: 'Not Found' }])(
  'the body %j is not a response of a gateway',
  async (data) => {
    await expect(readWithResponse(data)).rejects.toMatchObject({ code: 'INVALID_RESPONSE' });
  },
);

test('a request without a response is UNREACHABLE', async () => {
  axios.post.mockRejectedValue(new Error('Network Error'));
  await expect(readItems({ baseUrl: BASE_URL }, ITEMS)).rejects.toMatchObject({
    code: 'UNREACHABLE',
  });
});

test.each([
  null,
  { value: 1, quality: 'good' },
  { id: '0', value: 1 },
  { id: '0', quality: 'good' },
  { id: '0', value: { nested: 1 }, quality: 'good' },
  { id: '0', value: 1, quality: 192 },
])('the malformed item %j is dropped', async (item) => {
  expect(await readWithResponse({ items: [item] })).toEqual([]);
});

test.each([
  { id: '0', value: 99, quality: 'bad' },
  { id: '0', value: null, quality: 'good' },
  { id: '0', value: 99, quality: 'good', error: { code: 'NOT_FOUND' } },
])('the item %j is bad and has no value', async (item) => {
  expect(await readWithResponse({ items: [item] })).toMatchObject([
    { value: null, quality: 'bad' },
  ]);
});
