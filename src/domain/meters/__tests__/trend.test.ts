import { buildGauge, buildMeter, buildReading } from '../../../../dev/fakeServer/fixtures/meters';
import { layOutTrend } from '../trend';

const SIZE = { width: 100, height: 100 };

it('scales a gauge to include its limits and every reading', () => {
  const readings = [
    buildReading({ value: '60', readAt: '2024-03-01T00:00:00.000Z' }),
    buildReading({ value: '120', readAt: '2024-03-05T00:00:00.000Z' }),
  ];

  expect(layOutTrend(buildGauge({ readings }), SIZE)).toMatchObject({
    points: [
      { x: 0, y: 75 },
      { x: 100, y: 0 },
    ],
    normalBand: { top: 50, bottom: 100 },
  });
});

it('centers readings that have the same time and value', () => {
  const { points } = layOutTrend(buildMeter({ readings: [buildReading(), buildReading()] }), SIZE);

  expect(points[0]).toMatchObject({ x: 50, y: 50 });
});
