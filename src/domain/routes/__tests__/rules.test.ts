import { buildQuestion, buildRoute } from '../../../../dev/fakeServer/fixtures/routes';
import { buildAnswerPayload, findAnswerError, isFailedAnswer } from '../answerRules';
import { getDueDate } from '../progress';

const QUESTIONS = {
  passFail: buildQuestion(),
  number: buildQuestion({ type: 'number', min: 24, max: 29 }),
  choice: buildQuestion({ type: 'choice', choices: ['Dry', 'Wet'], failingChoices: ['Wet'] }),
  optionalText: buildQuestion({ type: 'text', isRequired: false }),
  photo: buildQuestion({ type: 'photo' }),
};

it.each([
  ['passFail', 'fail', true],
  ['passFail', 'notApplicable', false],
  ['number', '23,9', true],
  ['number', '24', false],
  ['number', '', false],
  ['choice', 'Wet', true],
  ['optionalText', 'fail', false],
] as const)('evaluates the %s answer "%s" as failed: %s', (name, text, expected) => {
  expect(isFailedAnswer(QUESTIONS[name], text)).toBe(expected);
});

it.each([
  ['passFail', '', 'required'],
  ['photo', '', 'photoRequired'],
  ['number', 'high', 'notANumber'],
  ['choice', 'Damp', 'required'],
  ['optionalText', ' ', null],
] as const)('validates the %s answer "%s" as %s', (name, text, expected) => {
  expect(findAnswerError(QUESTIONS[name], text)).toBe(expected);
});

it('drops the hidden note of an answer that was changed to a pass', () => {
  expect(buildAnswerPayload(QUESTIONS.passFail, { text: 'pass', note: 'Loose' })?.note).toBeNull();
});

it("counts the interval from the site's date of the last inspection", () => {
  const route = { ...buildRoute(), intervalDays: 7, lastFinishedAt: '2024-03-05T02:00:00.000Z' };

  expect(getDueDate(route, 'America/Chicago', new Date())).toBe('2024-03-11');
});
