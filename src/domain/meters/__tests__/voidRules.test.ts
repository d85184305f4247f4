import { buildMeter, buildReading } from '../../../../dev/fakeServer/fixtures/meters';
import { buildProfile } from '../../../../dev/fakeServer/fixtures/profile';
import { findVoidError } from '../voidRules';

it("lets a user with assets.update void another user's reading", () => {
  const reading = buildReading({ readBy: 'tom' });
  const profile = buildProfile({ grants: ['assets.update'] });

  expect(findVoidError(buildMeter({ readings: [reading] }), reading, profile)).toBeNull();
});

it('refuses a rollover that has a later reading', () => {
  const rollover = buildReading({ value: '5', readBy: 'dana', isRollover: true });
  const meter = buildMeter({ readings: [rollover, buildReading({ value: '20' })] });

  expect(findVoidError(meter, rollover, buildProfile())).toBe('hasLaterReadings');
});
