import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { createExpoFileStore } from './expoFileStore';

const mockCalls = [];

jest.mock('expo-file-system/legacy', () => ({
  deleteAsync: jest.fn(),
  getInfoAsync: jest.fn(),
  readDirectoryAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Directory: class {
    constructor(root, path) {
      this.uri = `${root}/${path}/`;
      this.exists = path === 'media';
    }
  },
  File: class {
    parentDirectory = { create: (options) => mockCalls.push(['createDirectory', options]) };
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create = (options) => mockCalls.push(['create', options]);
    write = (bytes) => mockCalls.push(['write', bytes]);
    open = (mode) => mockCalls.push(['open', mode]);
    move = async ({ uri }, options) => mockCalls.push(['move', uri, options]);
  },
}));

const fileStore = createExpoFileStore(() => 'file:///documents');

beforeEach(() => (mockCalls.length = 0));

test('a move creates the parent directory first', async () => {
  await fileStore.moveFromUri('file:///cache/take.m4a', 'media/a.m4a');
  expect(mockCalls).toEqual([
    ['createDirectory', { intermediates: true, idempotent: true }],
    ['move', 'file:///documents/media/a.m4a', { overwrite: true }],
  ]);
});

test('a file is never moved onto itself', async () => {
  await fileStore.moveFromUri('file:///documents/media/a.m4a', 'media/a.m4a');
  expect(mockCalls).toEqual([]);
});

test('a write creates the file and its directories first', async () => {
  await fileStore.writeBytes('media/a.jpg', Uint8Array.of(1));
  expect(mockCalls).toEqual([
    ['create', { intermediates: true, overwrite: true }],
    ['write', Uint8Array.of(1)],
  ]);
});

test('a file is opened read-only for reading, so Android does not create a missing one', async () => {
  await fileStore.openForReading('media/a.m4a');
  expect(mockCalls).toEqual([['open', 'r']]);
});

test('deletion is asynchronous and accepts a missing path', async () => {
  await fileStore.deleteFile('media/a.jpg');
  await fileStore.deleteDirectory('transfers');
  expect(deleteAsync.mock.calls).toEqual([
    ['file:///documents/media/a.jpg', { idempotent: true }],
    ['file:///documents/transfers/', { idempotent: true }],
  ]);
});

test('a directory is listed asynchronously', async () => {
  readDirectoryAsync.mockResolvedValue(['a.m4a']);
  expect(await fileStore.listFileNames('media')).toEqual(['a.m4a']);
  expect(readDirectoryAsync).toHaveBeenLastCalledWith('file:///documents/media/');
});

test('a missing directory has no file names', async () => {
  readDirectoryAsync.mockRejectedValue(new Error('The directory does not exist'));
  expect(await fileStore.listFileNames('Audio')).toEqual([]);
});

test.each([
  [{ exists: true, size: 1234 }, 1234],
  [{ exists: false }, 0],
])('a directory with the info %j measures %i bytes', async (info, byteCount) => {
  getInfoAsync.mockResolvedValue(info);
  expect(await fileStore.getDirectoryByteCount('media')).toBe(byteCount);
});
