import { ImageManipulator } from 'expo-image-manipulator';

import { images } from '../images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPhoto(width: number, height: number) {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const resizedImage = { saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    renderAsync: jest.fn().mockResolvedValueOnce(image).mockResolvedValueOnce(resizedImage),
    resize: jest.fn(),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image, resizedImage };
}

it.each([
  ['landscape', 4032, 3024, { width: 1600 }],
  ['portrait', 3024, 4032, { height: 1600 }],
])('limits the long edge of a %s photo to 1600 px', async (_name, width, height, expectedSize) => {
  const { context } = mockPhoto(width, height);

  await images.compressPhoto('file:///cache/photo.jpg');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small photo', async () => {
  const { context } = mockPhoto(800, 600);

  await images.compressPhoto('file:///cache/photo.jpg');

  expect(context.resize).not.toHaveBeenCalled();
});

it('saves the resized image as JPEG', async () => {
  const { resizedImage } = mockPhoto(4032, 3024);

  await images.compressPhoto('file:///cache/photo.heic');

  expect(resizedImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

it('releases the decoded image when saving fails', async () => {
  const { image } = mockPhoto(800, 600);
  image.saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(images.compressPhoto('file:///cache/photo.jpg')).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalled();
});
