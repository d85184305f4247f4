import { compact } from 'es-toolkit';

import { buildReadingPayload, findReadingError } from '../../src/domain/meters/readingRules';
import { findVoidError } from '../../src/domain/meters/voidRules';
import { buildAnswerPayload } from '../../src/domain/routes/answerRules';
import { countStops, getStopDefinition } from '../../src/domain/routes/progress';
import type { Inspection, Question } from '../../src/domain/routes/types';
import {
  NoOptionError,
  POSITION,
  TEXTS,
  type GeneratorContext,
  type PayloadGenerators,
} from './context';

function chooseOpenInspection({ chooseRecord, username }: GeneratorContext): Promise<Inspection> {
  return chooseRecord(
    'inspection',
    ({ performedBy, finishedAt }) => performedBy === username && finishedAt === null,
  );
}

function chooseAnswerText({ choose, createUuid }: GeneratorContext, question: Question): string {
  const textsByType: Record<Question['type'], string[]> = {
    passFail: ['pass', 'fail', 'notApplicable'],
    number: ['-5', '80', '80.5'],
    text: TEXTS,
    choice: question.choices ?? [],
    photo: [createUuid()],
  };
  const texts = textsByType[question.type];
  return choose(question.isRequired ? texts : ['', ...texts]);
}

export const inspectionGenerators: PayloadGenerators<'inspection' | 'meterReading'> = {
  'meterReading.create': {
    grant: 'assets.recordReading',
    async generatePayload(context) {
      const { choose, chooseRecord, now } = context;
      const meter = await chooseRecord('meter');
      const texts = meter.domainValues ?? ['1.5', '50', String(Number(meter.lastReading) + 100)];
      const inputs = texts.flatMap((text) =>
        [false, true].map((isRollover) => ({ text, isRollover })),
      );
      const input = choose(inputs.filter((candidate) => !findReadingError(meter, candidate)));
      const payload = {
        ...buildReadingPayload(meter, input, now),
        ...choose([undefined, POSITION]),
      };
      if (choose(['meterForm', 'routeStop']) === 'meterForm') return payload;

      const { id: inspectionId, stops } = await chooseOpenInspection(context);
      const { seq } = choose(stops.filter(({ assetnum }) => assetnum === meter.assetnum));
      return { ...payload, inspectionId, seq };
    },
  },
  'meterReading.void': {
    grant: 'assets.recordReading',
    async generatePayload({ choose, chooseRecord, services }) {
      const { profile } = services.sessionStore.getState();
      const meter = await chooseRecord('meter', ({ readings }) => readings.length > 0);
      const { localId } = choose(
        meter.readings.filter((reading) => !findVoidError(meter, reading, profile)),
      );
      return { assetnum: meter.assetnum, meterName: meter.meterName, readingLocalId: localId };
    },
  },
  'inspection.start': {
    grant: 'routes.perform',
    async generatePayload({ chooseRecord, createUuid }) {
      const { routeId } = await chooseRecord('route');
      return { inspectionId: createUuid(), routeId };
    },
  },
  'inspection.completeStop': {
    grant: 'routes.perform',
    async generatePayload(context) {
      const { choose, chooseRecord } = context;
      const { id: inspectionId, routeId, stops } = await chooseOpenInspection(context);
      const route = await chooseRecord('route', ({ id }) => id === routeId);
      const { seq, questions } = getStopDefinition(route, choose(stops));
      const answers = questions.map((question) =>
        buildAnswerPayload(question, {
          text: chooseAnswerText(context, question),
          note: choose(TEXTS),
        }),
      );
      return {
        inspectionId,
        routeId,
        seq,
        answers: compact(answers),
        ...choose([undefined, POSITION]),
      };
    },
  },
  'inspection.skipStop': {
    grant: 'routes.perform',
    async generatePayload(context) {
      const { id: inspectionId, stops } = await chooseOpenInspection(context);
      return { inspectionId, seq: context.choose(stops).seq, reason: context.choose(TEXTS) };
    },
  },
  'inspection.finish': {
    grant: 'routes.perform',
    async generatePayload(context) {
      const inspection = await chooseOpenInspection(context);
      if (countStops(inspection, 'pending') > 0) throw new NoOptionError();
      return { inspectionId: inspection.id, routeId: inspection.routeId };
    },
  },
};
