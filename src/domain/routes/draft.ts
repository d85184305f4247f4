import { compact } from 'es-toolkit/array/compact';

import { EMPTY_READING_INPUT } from '../meters/readingRules';
import type { Meter, ReadingInput } from '../meters/types';
import { buildAnswerPayload, type AnswerPayload } from './answerRules';
import { getFinalReadings } from './progress';
import type { AnswerInput, InspectionStop, Question } from './types';

export type AnswerInputs = Record<Question['questionId'], AnswerInput>;

export interface StopInput {
  readings: Record<Meter['meterName'], ReadingInput>;
  answers: AnswerInputs;
}

/** The part of an inspection that exists only on the device. This is a stored format. */
export interface InspectionDraft {
  /** The open stop; `null` for the list of all stops. */
  seq: number | null;
  /** The unsaved input of each stop, by `seq`. */
  inputs: Record<number, StopInput>;
}

export function getDraftKey(inspectionId: string): string {
  return `inspectionDraft:${inspectionId}`;
}

export function getReadingInput({ readings }: StopInput, { meterName }: Meter): ReadingInput {
  return readings[meterName] ?? EMPTY_READING_INPUT;
}

export function getAnswerInput(inputs: AnswerInputs, { questionId }: Question): AnswerInput {
  return inputs[questionId] ?? { text: '', note: '' };
}

export function buildAnswerInputs(answers: AnswerPayload[]): AnswerInputs {
  return Object.fromEntries(
    answers.map(({ questionId, value, note }) => [questionId, { text: value, note: note ?? '' }]),
  );
}

export function buildAnswerPayloads(questions: Question[], inputs: AnswerInputs): AnswerPayload[] {
  return compact(
    questions.map((question) => buildAnswerPayload(question, getAnswerInput(inputs, question))),
  );
}

/** Returns the input that shows what was already recorded at `stop`. */
export function buildStopInput(stop: InspectionStop): StopInput {
  const readings = getFinalReadings(stop).map(
    ({ meterName, value }) => [meterName, { text: value, isRollover: false }] as const,
  );
  return { readings: Object.fromEntries(readings), answers: buildAnswerInputs(stop.answers) };
}

/** Whether `input` holds a value for `meter` that was not already recorded at `stop`. */
export function hasNewReading(stop: InspectionStop, input: StopInput, meter: Meter): boolean {
  const text = getReadingInput(input, meter).text.trim();
  return text !== '' && text !== getReadingInput(buildStopInput(stop), meter).text;
}

export function findUnreadMeters(input: StopInput, meters: Meter[]): Meter[] {
  return meters.filter((meter) => getReadingInput(input, meter).text.trim() === '');
}

/** Whether `input` has a value for every meter and every question, optional ones included. */
export function isInputComplete(input: StopInput, meters: Meter[], questions: Question[]): boolean {
  return (
    findUnreadMeters(input, meters).length === 0 &&
    buildAnswerPayloads(questions, input.answers).length === questions.length
  );
}
