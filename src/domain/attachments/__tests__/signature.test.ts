import {
  buildStrokePath,
  calculateFitScale,
  getSignatureViewBox,
  isSignatureEmpty,
} from '../signature';

const STROKE = [
  { x: 100, y: 300 },
  { x: 180, y: 320 },
];

it('counts a tap as an empty signature', () => {
  expect(isSignatureEmpty([[{ x: 5, y: 5 }], [{ x: 90, y: 90 }]])).toBe(true);
});

it('ends the path of a stroke at its last point', () => {
  expect(buildStrokePath(STROKE)).toBe('M100 300 140 310Q180 320 180 320');
});

it('crops to the strokes, with a margin', () => {
  expect(getSignatureViewBox([STROKE], 2)).toEqual({ x: 80, y: 280, width: 120, height: 60 });
});

it.each([
  [400, 1],
  [180, 0.5],
])('fits the strokes to a pad of width %d at scale %d', (width, expectedScale) => {
  const anchor = { x: width / 2, y: 0 };

  expect(calculateFitScale([STROKE], anchor, { width, height: 400 })).toBe(expectedScale);
});
