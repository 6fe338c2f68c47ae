import { Alert } from 'react-native';
import { createNativeDialogs } from '../../../src/adapters/system/nativeDialogs';

jest.spyOn(Alert, 'alert').mockImplementation(() => {});

function openDialog() {
  const choicePromise = createNativeDialogs().showDialog({
    title: 'Delete?',
    message: 'This is final.',
    buttons: [{ value: 'delete', label: 'Delete', isDestructive: true }],
    dismissLabel: 'Cancel',
  });
  const [, , buttons, options] = Alert.alert.mock.lastCall;
  return { choicePromise, buttons, options };
}

test.each([
  ['cancel', 'Cancel', null],
  ['destructive', 'Delete', 'delete'],
])('the %s button "%s" resolves to %p', async (style, text, expected) => {
  const { choicePromise, buttons } = openDialog();

  buttons.find((button) => button.style === style && button.text === text).onPress();

  expect(await choicePromise).toBe(expected);
});

test("Android's back button resolves to null", async () => {
  const { choicePromise, options } = openDialog();

  options.onDismiss();

  expect(await choicePromise).toBeNull();
});
