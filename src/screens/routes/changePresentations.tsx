import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Route from 'lucide-react-native/icons/route';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import type { routeReducers } from '../../domain/routes/reducers';
import type { ChangePresentation, ChangePresentations } from '../sync/presentationTypes';

type RouteKind = keyof typeof routeReducers;

const openRecord: ChangePresentation<RouteKind>['openRecord'] = (navigation, { inspectionId }) =>
  navigation.navigate('Inspection', { inspectionId });

export const routePresentations: ChangePresentations<RouteKind> = {
  'inspection.start': { icon: Route, openRecord },
  'inspection.completeStop': {
    icon: ListChecks,
    openRecord,
    openEditor: (navigation, payload, localId) =>
      navigation.navigate('AnswersForm', { localId, payload }),
  },
  'inspection.skipStop': {
    icon: SkipForward,
    openRecord,
    openEditor: (navigation, payload, localId) =>
      navigation.navigate('SkipReasonForm', { localId, payload }),
  },
  'inspection.finish': { icon: Flag, openRecord },
};
