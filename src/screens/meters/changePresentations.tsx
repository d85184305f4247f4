import Ban from 'lucide-react-native/icons/ban';
import Gauge from 'lucide-react-native/icons/gauge';

import type { meterReducers } from '../../domain/meters/reducers';
import type { ChangePresentation, ChangePresentations } from '../sync/presentationTypes';

type MeterKind = keyof typeof meterReducers;

const openRecord: ChangePresentation<MeterKind>['openRecord'] = (
  navigation,
  { assetnum, meterName },
) => navigation.navigate('MeterDetail', { assetnum, meterName });

export const meterPresentations: ChangePresentations<MeterKind> = {
  'meterReading.create': {
    icon: Gauge,
    openRecord,
    openEditor: (navigation, { assetnum, meterName }, localId) =>
      navigation.navigate('MeterReadingForm', { assetnum, meterName, localId }),
  },
  'meterReading.void': { icon: Ban, openRecord },
};
