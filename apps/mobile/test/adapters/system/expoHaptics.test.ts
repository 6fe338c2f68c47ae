import { notificationAsync, selectionAsync } from 'expo-haptics';
import { createExpoHaptics } from '../../../src/adapters/system/expoHaptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn().mockResolvedValue(),
  selectionAsync: jest.fn().mockResolvedValue(),
}));

test.each(['success', 'warning'])('%s plays the notification feedback of that type', (effect) => {
  createExpoHaptics().playEffect(effect);

  expect(notificationAsync).toHaveBeenLastCalledWith(effect);
});

test('selection plays the selection feedback', () => {
  createExpoHaptics().playEffect('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
