import Gauge from 'lucide-react-native/icons/gauge';

import type { meterReducers } from '../../domain/meters/reducers';
import type { ChangePresentations } from '../sync/presentationTypes';

export const meterPresentations: ChangePresentations<keyof typeof meterReducers> = {
  'meterReading.create': {
    icon: Gauge,
    openRecord: (navigation, { assetnum, meterName }) =>
      navigation.navigate('MeterDetail', { assetnum, meterName }),
    openEditor: (navigation, { assetnum, meterName }, localId) =>
      navigation.navigate('MeterReadingForm', { assetnum, meterName, localId }),
  },
};
