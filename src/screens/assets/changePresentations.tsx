import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanSearch from 'lucide-react-native/icons/scan-search';

import { OperatingStatusBadge } from '../../components/assets/OperatingStatusBadge';
import type { assetReducers } from '../../domain/assets/reducers';
import type { Asset, OperatingStatus } from '../../domain/assets/types';
import type { assets } from '../../i18n/en/assets';
import { describeLocation } from '../../services/assets/describers';
import type { ChangePresentation, ChangePresentations } from '../sync/presentationTypes';
import { ClassificationName } from './ClassificationName';

const describeField: ChangePresentation<'asset.update'>['describeField'] = (
  field,
  value,
  context,
) => {
  const label = context.t(`assets.fields.${field as keyof typeof assets.fields}`);
  const notSet = context.t('assets.notSet');
  if (value === null) return { label, content: notSet };
  switch (field) {
    case 'status':
      return { label, content: <OperatingStatusBadge status={value as OperatingStatus} /> };
    case 'classification':
      return { label, content: <ClassificationName id={String(value)} /> };
    case 'location':
    case 'parentLocation':
      return { label, content: describeLocation(String(value), context) };
    case 'attributes': {
      const lines = (value as Asset['attributes']).map((entry) => `${entry.name}: ${entry.value}`);
      return { label, content: lines.join('\n') || notSet };
    }
    default:
      return { label, content: String(value) };
  }
};

export const assetPresentations: ChangePresentations<keyof typeof assetReducers> = {
  'asset.update': {
    icon: Pencil,
    openRecord: (navigation, { assetnum }) => navigation.navigate('AssetDetail', { assetnum }),
    openEditor: (navigation, { assetnum }, localId) =>
      navigation.navigate('AssetForm', { assetnum, localId }),
    describeField,
  },
  'asset.move': {
    icon: ArrowRightLeft,
    openRecord: (navigation, { assetnum }) => navigation.navigate('AssetDetail', { assetnum }),
    openEditor: (navigation, { assetnum }, localId) =>
      navigation.navigate('MoveAsset', { assetnum, localId }),
    describeField,
  },
  'location.update': {
    icon: Pencil,
    openRecord: (navigation, { location }) => navigation.navigate('LocationDetail', { location }),
    openEditor: (navigation, { location }, localId) =>
      navigation.navigate('LocationForm', { location, localId }),
    describeField,
  },
  'audit.finish': {
    icon: ScanSearch,
    openRecord: (navigation, { auditId }) => navigation.navigate('AuditSummary', { auditId }),
    openEditor: (navigation, { location }, localId) =>
      navigation.navigate('FinishAudit', { location, localId }),
  },
};
