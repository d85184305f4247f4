import {
  buildLaborPeriod,
  formatElapsedTime,
  getTimerHours,
  pauseTimer,
  startTimer,
} from '../laborTimers';

const parseTime = (time: string) => new Date(`2027-01-05T${time}:00.000Z`);
const startedAtEight = startTimer({}, 'a', parseTime('08:00'));

it('leaves a pause out of the time', () => {
  const paused = pauseTimer(startedAtEight, 'a', parseTime('09:00'));
  const resumed = startTimer(paused, 'a', parseTime('12:00'));

  expect(getTimerHours(resumed.a!, parseTime('12:30'))).toBe(1.5);
});

it('pauses the running timer when another one starts', () => {
  const timers = startTimer(startedAtEight, 'b', parseTime('08:15'));

  expect(getTimerHours(timers.a!, parseTime('11:00'))).toBe(0.25);
});

it('gives the smallest valid entry after the clock was set back', () => {
  expect(getTimerHours(startedAtEight.a!, parseTime('07:00'))).toBe(0.01);
});

it('starts the labor entry when the timer started', () => {
  const period = buildLaborPeriod(1, startedAtEight.a, parseTime('11:00'));

  expect(period.startAt).toBe('2027-01-05T08:00:00.000Z');
});

it('starts the labor entry earlier when its hours exceed those of the timer', () => {
  const period = buildLaborPeriod(2, startedAtEight.a, parseTime('09:00'));

  expect(period.startAt).toBe('2027-01-05T07:00:00.000Z');
});

it.each([
  [5_048_000, '1:24:08'],
  [90_000_000, '25:00:00'],
])('formats %d ms as %s', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});
