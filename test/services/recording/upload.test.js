import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { upload } from '../../../services/recording/upload';
import { REMOTE_URL } from '../../fakes/upload';

jest.mock('axios', () => ({ post: jest.fn() }));

const connection = { baseUrl: 'http://127.0.0.1:8420/sources/line-a', key: randomUUID() };
const file = { uri: 'file:///documents/1.mp4', name: 'capture.mp4', type: 'video/mp4' };

const uploadFile = () => upload(file, { connection });

test('the file is posted to the upload endpoint with the key', async () => {
  axios.post.mockResolvedValue({ status: 200, data: { remoteUrl: REMOTE_URL } });
  expect(await uploadFile()).toBe(REMOTE_URL);
  expect(axios.post).toHaveBeenCalledWith(
    `${connection.baseUrl}/upload`,
    expect.any(FormData),
    expect.objectContaining({ headers: { Authorization: `Bearer ${connection.key}` } }),
  );
});

test('a network error rejects with UNREACHABLE', async () => {
  axios.post.mockRejectedValue(new Error('Network Error'));
  await expect(uploadFile()).rejects.toMatchObject({ code: 'UNREACHABLE' });
});

test.each([
  [200, { error: { code: 'AUTH' } }, 'AUTH'],
  [507, { error: { code: 'STORAGE_FULL' } }, 'STORAGE_FULL'],
  [413, '<html>Too large</html>', 'TOO_LARGE'],
  [404, '', 'NOT_FOUND'],
  [502, null, 'GATEWAY_ERROR'],
  [200, '<html>Sign in to the guest Wi-Fi</html>', 'GATEWAY_ERROR'],
  [200, { remoteUrl: 'javascript:void(0)' }, 'GATEWAY_ERROR'],
])('HTTP %d with the body %j rejects with %s', async (status, data, code) => {
  axios.post.mockResolvedValue({ status, data });
  await expect(uploadFile()).rejects.toMatchObject({ code });
});
