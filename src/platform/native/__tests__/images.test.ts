import { ImageManipulator } from 'expo-image-manipulator';

import { images } from '../images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO_URI = 'file:///cache/photo.jpg';

/** Takes the upright dimensions. As on both platforms, `resize` derives the omitted one. */
function mockPhoto(width: number, height: number) {
  const writeFile = jest.fn();
  const releaseImage = jest.fn();
  let size = { width, height };
  const context = {
    resize(target: Partial<typeof size>) {
      size = {
        width: target.width ?? (target.height! * width) / height,
        height: target.height ?? (target.width! * height) / width,
      };
    },
    async renderAsync() {
      const renderedSize = size;
      async function saveAsync(options: object) {
        await writeFile(options);
        return renderedSize;
      }
      return { ...renderedSize, saveAsync, release: releaseImage };
    },
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { writeFile, releaseImage };
}

it('limits the width of a landscape photo to 1600 px', async () => {
  mockPhoto(4032, 3024);

  expect(await images.compressPhoto(PHOTO_URI)).toEqual({ width: 1600, height: 1200 });
});

it('limits the height of a portrait photo to 1600 px', async () => {
  mockPhoto(3024, 4032);

  expect(await images.compressPhoto(PHOTO_URI)).toEqual({ width: 1200, height: 1600 });
});

it('resizes a portrait photo of which only the height exceeds 1600 px', async () => {
  mockPhoto(1080, 1920);

  expect(await images.compressPhoto(PHOTO_URI)).toEqual({ width: 900, height: 1600 });
});

it('does not enlarge a small photo', async () => {
  mockPhoto(800, 600);

  expect(await images.compressPhoto(PHOTO_URI)).toEqual({ width: 800, height: 600 });
});

it('saves a photo of another format as JPEG', async () => {
  const { writeFile } = mockPhoto(4032, 3024);

  await images.compressPhoto('file:///cache/photo.heic');

  expect(writeFile).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('releases the decoded and the resized image when saving fails', async () => {
  const { writeFile, releaseImage } = mockPhoto(4032, 3024);
  writeFile.mockRejectedValue(new Error('No space left on device'));

  await expect(images.compressPhoto(PHOTO_URI)).rejects.toThrow('No space');

  expect(releaseImage).toHaveBeenCalledTimes(2);
});
