import type { TFunction } from 'i18next';

import type { WorkRequest } from '../../components/meters/WorkOrderOffer';
import { formatMeasurement } from '../../domain/meters/measurements';
import { findAnswerError } from '../../domain/routes/answerRules';
import { getAnswerInput, type AnswerInputs } from '../../domain/routes/draft';
import type { Answer, Question, Route, RouteStop, StopTarget } from '../../domain/routes/types';
import { joinDetails, type Formatter } from '../../i18n/createFormatter';

/** "8 stops · Every day" */
export function describeRoute({ stops, intervalDays }: Route, t: TFunction): string {
  return joinDetails(
    t('routes.stopCount', { count: stops.length }),
    intervalDays !== null && t('routes.schedule.interval', { count: intervalDays }),
  );
}

/** "Last done 2 days ago" */
export function describeLastInspection(
  { lastFinishedAt }: Route,
  { formatTimeAgo }: Formatter,
  t: TFunction,
): string {
  return lastFinishedAt
    ? t('routes.schedule.lastDone', { timeAgo: formatTimeAgo(lastFinishedAt) })
    : t('routes.schedule.neverDone');
}

/** "P-102 · Intake station" */
export function describeStopTarget({ assetnum, location, locationDescription }: RouteStop): string {
  return joinDetails(assetnum, assetnum ? locationDescription : location);
}

export function describeAnswer({ type, value, unit }: Answer, t: TFunction): string {
  if (type === 'photo') return t('routes.question.photoTaken');
  if (type !== 'passFail') return formatMeasurement(value, unit);
  return t(`routes.question.${value === 'pass' || value === 'fail' ? value : 'notApplicable'}`);
}

/** Returns the message for the field of `question`, or `undefined` if its input is valid. */
export function validateAnswer(
  question: Question,
  inputs: AnswerInputs,
  t: TFunction,
): string | undefined {
  const error = findAnswerError(question, getAnswerInput(inputs, question).text);
  return error ? t(`routes.question.errors.${error}`) : undefined;
}

export function buildFailedAnswerRequest(
  { assetnum, location }: StopTarget,
  { text, note }: Pick<Answer, 'text' | 'note'>,
  t: TFunction,
): WorkRequest {
  const description = t('routes.summary.workDescription', { question: text });
  const target = assetnum ? { assetnum } : { location: location ?? undefined };
  return { ...target, description, note };
}
