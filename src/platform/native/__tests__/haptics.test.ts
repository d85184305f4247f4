import { notificationAsync } from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

it.each(['success', 'warning', 'error'] as const)('plays the %s pattern', (feedback) => {
  haptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});
