import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { PhotoEncoder } from './PhotoEncoder';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

export const expoPhotoEncoder: PhotoEncoder = {
  async encodePhoto(sourceUri, maxSidePx = MAX_SIDE_PX) {
    const context = ImageManipulator.manipulate(sourceUri);
    const images: ImageRef[] = [];
    try {
      // Only the rendered image has reliable dimensions: a camera can report them unrotated.
      let image = await context.renderAsync();
      images.push(image);
      if (Math.max(image.width, image.height) > maxSidePx) {
        // With one dimension, `resize` keeps the aspect ratio.
        context.resize(image.width >= image.height ? { width: maxSidePx } : { height: maxSidePx });
        image = await context.renderAsync();
        images.push(image);
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      // Each image is a full-size bitmap that the garbage collector does not account for.
      for (const image of images) image.release();
      context.release();
    }
  },
};
