import BlobUtil from 'react-native-blob-util';
import { fileStore } from '@/platform/native/fileStore';
import { sendHttpRequest } from '@/platform/native/httpTransport';

const BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0x80);
const BASE64 = '/9gAgA==';

describe('fileStore', () => {
  const files = new Map<string, unknown>();
  beforeEach(() => {
    files.clear();
    const fs = jest.mocked(BlobUtil.fs);
    fs.exists.mockImplementation(async (path) => files.has(path));
    fs.readFile.mockImplementation(async (path) => files.get(path));
    fs.writeFile.mockImplementation(async (path, data) => void files.set(path, data));
    fs.unlink.mockImplementation(async (path) => {
      if (!files.delete(path)) throw new Error(`ENOENT: path=${path}`);
    });
  });

  it('reads a written file through its URI', async () => {
    await fileStore.writeFile('user/50%.jpg', BYTES);
    expect([...files]).toEqual([['/App Data/Documents/user%2F50%25.jpg', BASE64]]);
    expect(await fileStore.readBytes(await fileStore.getFileUri('user/50%.jpg'))).toEqual(BYTES);
  });

  it('removes a file idempotently', async () => {
    await fileStore.writeFile('photo.jpg', BYTES);
    await fileStore.removeFile('photo.jpg');
    await fileStore.removeFile('photo.jpg');
    expect(files.size).toBe(0);
  });
});

describe('sendHttpRequest', () => {
  const request = {
    method: 'GET',
    url: 'https://media.invalid/a',
    headers: {},
    timeoutMs: 5000,
  } as const;

  function mockFetch(result: Promise<unknown>) {
    const cancel = jest.fn();
    const fetch = jest.fn(() => Object.assign(result, { cancel }));
    jest.mocked(BlobUtil.config).mockReturnValue({ fetch } as never);
    return { fetch, cancel };
  }

  function mockResponse(status: number, base64: string) {
    return mockFetch(Promise.resolve({ info: () => ({ status }), base64: () => base64 }));
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('sends the body as base64 with the decoding suffix', async () => {
    const { fetch } = mockResponse(204, '');
    const headers = { 'Content-Type': 'image/jpeg', Authorization: 'Bearer token' };
    await sendHttpRequest({ ...request, method: 'PUT', headers, body: BYTES });
    const expectedHeaders = {
      ...headers,
      'Content-Type': 'image/jpeg;base64',
      'RNFB-Response': 'base64',
    };
    expect(fetch).toHaveBeenCalledWith('PUT', request.url, expectedHeaders, BASE64);
  });

  it('resolves an error status with its body and clears the timeout', async () => {
    mockResponse(403, BASE64);
    expect(await sendHttpRequest(request)).toEqual({ status: 403, body: BYTES });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('rejects on a network failure', async () => {
    mockFetch(Promise.reject(new Error('Connection reset')));
    await expect(sendHttpRequest(request)).rejects.toThrow('Connection reset');
  });

  it('cancels the request after timeoutMs', async () => {
    const { cancel } = mockFetch(new Promise(() => undefined));
    const response = sendHttpRequest(request);
    jest.advanceTimersByTime(request.timeoutMs);
    await expect(response).rejects.toMatchObject({ code: 'timeout' });
    expect(cancel).toHaveBeenCalledTimes(1);
  });
});
