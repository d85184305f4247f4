import { buildGauge, buildMeter, buildReading } from '../../../../dev/fakeServer/fixtures/meters';
import { buildReadingPayload, findReadingError, isUnusualJump } from '../readingRules';

const NOW = new Date('2024-03-05T08:00:00.000Z');

it.each([
  ['500', false, null],
  ['450', false, { code: 'tooLow', limit: 500 }],
  ['450', true, null],
  ['-1', true, { code: 'tooLow', limit: 0 }],
  ['1000', false, { code: 'tooHigh', limit: 999 }],
  [' ', false, { code: 'required' }],
  ['5e2', false, { code: 'notANumber' }],
  ['500.00001', false, { code: 'notANumber' }],
])('validates "%s" with isRollover %s on a counter at 500 of 999', (text, isRollover, expected) => {
  expect(findReadingError(buildMeter({ rolloverValue: 999 }), { text, isRollover })).toEqual(
    expected,
  );
});

it('ignores a declared rollover on a meter without a rollover value', () => {
  expect(findReadingError(buildMeter(), { text: '450', isRollover: true })?.code).toBe('tooLow');
});

it('accepts a negative gauge reading', () => {
  expect(findReadingError(buildGauge(), { text: '-4', isRollover: false })).toBeNull();
});

it('refuses a characteristic value outside domainValues', () => {
  const meter = buildMeter({ type: 'characteristic', domainValues: ['Clear'] });

  expect(findReadingError(meter, { text: 'Dark', isRollover: false })?.code).toBe('notAChoice');
});

it('sends a decimal comma as a point', () => {
  const payload = buildReadingPayload(buildMeter(), { text: '512,50', isRollover: false }, NOW);

  expect(payload.value).toBe('512.5');
});

it('drops a declared rollover once the value is corrected upward', () => {
  const meter = buildMeter({ rolloverValue: 999 });

  expect(buildReadingPayload(meter, { text: '510', isRollover: true }, NOW).isRollover).toBe(false);
});

it('dates a reading no earlier than the last one when the clock is behind', () => {
  const payload = buildReadingPayload(
    buildMeter(),
    { text: '510', isRollover: false },
    new Date(0),
  );

  expect(payload.readAt).toBe('2024-03-04T08:00:00.000Z');
});

it.each([
  ['48440', false],
  ['48441', true],
])('evaluates %s after rises of 20 to 48240 as an unusual jump: %s', (value, expected) => {
  const values = ['48160', '48180', '48200', '48220', '48240'];
  const meter = buildMeter({ readings: values.map((value) => buildReading({ value })) });

  expect(isUnusualJump(meter, value)).toBe(expected);
});
