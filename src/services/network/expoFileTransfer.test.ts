import { expoFileTransfer } from './expoFileTransfer';

const mockCalls = [];

jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents', cache: 'cache' },
  File: class {
    static downloadFileAsync = async (url, file, options) =>
      mockCalls.push(['download', url, file.uri, options]);
    parentDirectory = { create: (options) => mockCalls.push(['createDirectory', options]) };
    constructor(root, path) {
      this.uri = `${root}/${path}`;
    }
    upload = async (url, options) => mockCalls.push(['upload', url, this.uri, options]);
  },
}));

const url = 'https://sync.example.test/media/1';
const options = {
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
};

beforeEach(() => void (mockCalls.length = 0));

test('uploads with PUT in a foreground session', async () => {
  await expoFileTransfer.upload('media/1.m4a', { url, ...options });

  expect(mockCalls).toEqual([
    [
      'upload',
      url,
      'documents/media/1.m4a',
      { ...options, httpMethod: 'PUT', sessionType: 'foreground' },
    ],
  ]);
});

test('creates the directory, then downloads over any partial file in the cache', async () => {
  await expoFileTransfer.download('downloads/1', { url, ...options });

  expect(mockCalls).toEqual([
    ['createDirectory', { intermediates: true, idempotent: true }],
    ['download', url, 'cache/downloads/1', { ...options, idempotent: true }],
  ]);
});
