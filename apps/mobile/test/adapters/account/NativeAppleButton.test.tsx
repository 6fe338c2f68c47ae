import { render } from '@testing-library/react-native';
import { AppleAuthenticationButton, AppleAuthenticationButtonStyle } from 'expo-apple-authentication';
import { NativeAppleButton } from '../../../src/adapters/account/NativeAppleButton';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: jest.fn(() => null),
}));

function renderButtonProps(isDarkTheme) {
  render(<NativeAppleButton isDarkTheme={isDarkTheme} height={52} cornerRadius={14} onPress={() => {}} />);
  return AppleAuthenticationButton.mock.lastCall[0];
}

test('the style has a width and a height and nothing else', () => {
  expect(renderButtonProps(false).style).toEqual({ width: '100%', height: 52 });
});

test('the button is white in the dark theme', () => {
  expect(renderButtonProps(true).buttonStyle).toBe(AppleAuthenticationButtonStyle.WHITE);
});
