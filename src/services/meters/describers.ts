import { formatMeasurement } from '../../domain/meters/measurements';
import { getMeterId } from '../../domain/meters/readingRules';
import type { meterReducers } from '../../domain/meters/reducers';
import type { ChangeDescribers } from '../sync/descriptionTypes';

export const meterDescribers: ChangeDescribers<keyof typeof meterReducers> = {
  'meterReading.create': (payload, { t, getRecord }) => {
    const meter = getRecord('meter', getMeterId(payload));
    return {
      title: t('meters.change', {
        meter: meter?.description ?? payload.meterName,
        value: formatMeasurement(payload.value, meter?.unit ?? null),
      }),
      subject: payload.assetnum,
    };
  },
  'meterReading.void': (payload, { t, getRecord }) => ({
    title: t('meters.void.change', {
      meter: getRecord('meter', getMeterId(payload))?.description ?? payload.meterName,
    }),
    subject: payload.assetnum,
  }),
};
