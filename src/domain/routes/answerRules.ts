import { pick } from 'es-toolkit/object/pick';

import { isOutsideLimits, parseMeasurement } from '../meters/measurements';
import type { PayloadOf } from '../transactions/types';
import type { Answer, AnswerInput, Question } from './types';

export type AnswerPayload = PayloadOf<'inspection.completeStop'>['answers'][number];

export function isFailedAnswer(question: Question, text: string): boolean {
  switch (question.type) {
    case 'passFail':
      return text === 'fail';
    case 'choice':
      return Boolean(question.failingChoices?.includes(text));
    case 'number': {
      const value = parseMeasurement(text);
      return value !== null && isOutsideLimits(value, question);
    }
    default:
      return false;
  }
}

export function findAnswerError(
  { type, isRequired, choices }: Question,
  text: string,
): 'required' | 'photoRequired' | 'notANumber' | null {
  if (text.trim() === '') {
    if (!isRequired) return null;
    return type === 'photo' ? 'photoRequired' : 'required';
  }
  // A draft can hold a choice that was since removed from the question.
  if (type === 'choice' && !choices?.includes(text)) return 'required';
  return type === 'number' && parseMeasurement(text) === null ? 'notANumber' : null;
}

/** Returns the payload for a valid input, or `null` if the question was left blank. */
export function buildAnswerPayload(
  question: Question,
  { text, note }: AnswerInput,
): AnswerPayload | null {
  if (text.trim() === '') return null;
  return {
    questionId: question.questionId,
    value: question.type === 'number' ? String(parseMeasurement(text)) : text,
    note: (isFailedAnswer(question, text) && note.trim()) || null,
  };
}

/** Returns the answers as the server stores them. */
export function evaluateAnswers(questions: Question[], payloads: AnswerPayload[]): Answer[] {
  return questions.flatMap((question) =>
    payloads
      .filter(({ questionId }) => questionId === question.questionId)
      .map(({ value, note = null }) => ({
        ...pick(question, ['questionId', 'type', 'text', 'unit']),
        value,
        note,
        isFailed: isFailedAnswer(question, value),
      })),
  );
}
