import { z } from '@hono/zod-openapi';
import { pick } from 'es-toolkit';

import { createTextSchema, idSchema } from '../../http/schemas.js';
import { isOutsideLimits, parseMeasurement } from '../meters/measurements.js';
import { BusinessRuleError } from '../sync/errors.js';
import type { Answer, Question } from './schemas.js';

export const answerInputSchema = z.object({
  questionId: z.int32(),
  value: createTextSchema(2000).describe(
    'By question type: pass, fail or notApplicable; a number; text; a choice; the localId of a photo',
  ),
  note: createTextSchema(2000).nullish(),
});
type AnswerInput = z.infer<typeof answerInputSchema>;

function isValidAnswer({ type, choices }: Question, value: string): boolean {
  switch (type) {
    case 'passFail':
      return ['pass', 'fail', 'notApplicable'].includes(value);
    case 'number':
      return parseMeasurement(value) !== null;
    case 'text':
      return value.trim() !== '';
    case 'choice':
      return choices?.includes(value) ?? false;
    case 'photo':
      // Files travel outside the batch, so the attachment may not exist yet.
      return idSchema.safeParse(value).success;
  }
}

function isFailedAnswer(question: Question, value: string): boolean {
  if (question.type === 'number') return isOutsideLimits(Number(value), question);
  if (question.type === 'choice') return question.failingChoices?.includes(value) ?? false;
  return question.type === 'passFail' && value === 'fail';
}

/** Returns the answers to store, in question order, or rejects the transaction. */
export function evaluateAnswers(questions: Question[], inputs: AnswerInput[]): Answer[] {
  const answers = questions.flatMap((question) => {
    const input = inputs.find(({ questionId }) => questionId === question.questionId);
    if (!input && !question.isRequired) return [];
    if (!input) throw new BusinessRuleError('missingAnswer', `“${question.text}” needs an answer.`);
    if (!isValidAnswer(question, input.value)) {
      throw new BusinessRuleError(
        'invalidAnswer',
        `The answer to “${question.text}” is not valid.`,
      );
    }
    return {
      ...pick(question, ['questionId', 'type', 'text', 'unit']),
      value: input.value,
      note: input.note ?? null,
      isFailed: isFailedAnswer(question, input.value),
    };
  });
  if (answers.length < inputs.length) {
    throw new BusinessRuleError('invalidAnswer', 'An answer has no question at this stop.');
  }
  return answers;
}
