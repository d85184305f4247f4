import type Svg from 'react-native-svg';

import { captureSvgAsPng } from '../captureSvgAsPng';

function createSvg(toDataURL: Svg['toDataURL']) {
  return { toDataURL } as Svg;
}

afterEach(() => jest.useRealTimers());

it('decodes the captured image', async () => {
  const bytes = await captureSvgAsPng(createSvg((callback) => callback('iVBORw==')));

  expect([...bytes]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

it('rejects an empty capture', async () => {
  await expect(captureSvgAsPng(createSvg((callback) => callback('')))).rejects.toThrow(
    'no image data',
  );
});

it('rejects when the view never calls back', async () => {
  jest.useFakeTimers();
  const capture = captureSvgAsPng(createSvg(jest.fn()));

  jest.advanceTimersByTime(5000);

  await expect(capture).rejects.toMatchObject({ message: 'The operation was timed out' });
});
