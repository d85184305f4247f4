import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageAdapter } from '../serviceAdapters';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export const images: ImageAdapter = {
  async compressPhoto(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    // Loading applies the EXIF orientation, so these dimensions are the upright ones.
    let image = await context.renderAsync();
    try {
      const { width, height } = image;
      if (Math.max(width, height) > MAX_EDGE_PIXELS) {
        context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
        const resizedImage = await context.renderAsync();
        image.release();
        image = resizedImage;
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      // A decoded photo holds about 50 MB of native memory until it is released.
      image.release();
      context.release();
    }
  },
};
