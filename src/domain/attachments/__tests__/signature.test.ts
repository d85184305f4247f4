import { buildStrokePath, getSignatureViewBox, isSignatureEmpty } from '../signature';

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
