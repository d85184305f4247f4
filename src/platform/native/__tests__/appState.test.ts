import { AppState, type AppStateStatus } from 'react-native';

import { appState } from '../appState';

function collectNotifications(statuses: AppStateStatus[]) {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const notifications: boolean[] = [];
  appState.subscribe((isForeground) => notifications.push(isForeground));
  const [, emitStatus] = addEventListener.mock.lastCall!;
  statuses.forEach((status) => emitStatus(status));
  return notifications;
}

it('reports leaving and returning to the app once each', () => {
  expect(collectNotifications(['inactive', 'background', 'active'])).toEqual([false, true]);
});

it('stays in the foreground under a system prompt', () => {
  expect(collectNotifications(['inactive', 'active'])).toEqual([]);
});
