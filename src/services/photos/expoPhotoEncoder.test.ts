import { ImageManipulator } from 'expo-image-manipulator';

import { expoPhotoEncoder } from './expoPhotoEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSource(width: number, height: number) {
  const createImage = (uri: string) => ({
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri })),
    release: jest.fn(),
  });
  const original = createImage('file:///original.jpg');
  const resized = createImage('file:///resized.jpg');
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async (): Promise<unknown> =>
      context.resize.mock.calls.length > 0 ? resized : original,
    ),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, original, resized };
}

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
  [1601, 1601, { width: 1600 }],
])('a %i x %i photo is resized by its longer side only', async (width, height, expectedSize) => {
  const { context, resized } = mockSource(width, height);

  expect(await expoPhotoEncoder.encodePhoto('file:///source.heic')).toBe('file:///resized.jpg');
  expect(context.resize.mock.calls).toEqual([[expectedSize]]);
  expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test.each([
  [1600, 900],
  [200, 300],
])('a %i x %i photo is re-encoded without resizing', async (width, height) => {
  const { context, original } = mockSource(width, height);

  expect(await expoPhotoEncoder.encodePhoto('file:///source.jpg')).toBe('file:///original.jpg');
  expect(context.resize).not.toHaveBeenCalled();
  expect(original.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('the context and both bitmaps are released when saving fails', async () => {
  const { context, original, resized } = mockSource(4000, 3000);
  resized.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(expoPhotoEncoder.encodePhoto('file:///source.jpg')).rejects.toThrow('ENOSPC');
  for (const { release } of [context, original, resized]) expect(release).toHaveBeenCalledTimes(1);
});
