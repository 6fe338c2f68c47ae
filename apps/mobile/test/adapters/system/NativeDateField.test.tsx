import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateField } from '../../../src/adapters/system/NativeDateField';
import { setTimeZone } from '../../support/timeZone';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the inline picker on iOS, and of the dialog on Android. */
function openPicker(onChange) {
  render(
    <NativeDateField
      label="Date"
      value="2025-03-01"
      formattedValue="1 March 2025"
      colors={{}}
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') return screen.toJSON().props;

  fireEvent.press(screen.getByRole('button', { name: 'Date, 1 March 2025' }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe.each([
  ['Australia/Sydney', '+11:00'],
  ['America/Los_Angeles', '-08:00'],
])('in %s', (timeZone, utcOffset) => {
  beforeEach(() => setTimeZone(timeZone));

  test('the picker starts at local noon of the stored day', () => {
    expect(openPicker()).toMatchObject({ mode: 'date', value: new Date(`2025-03-01T12:00${utcOffset}`) });
  });

  test.each(['00:00', '23:59'])('a selection at %s keeps its local day', (time) => {
    const onChange = jest.fn();

    openPicker(onChange).onValueChange({}, new Date(`2025-03-02T${time}${utcOffset}`));

    expect(onChange).toHaveBeenCalledWith('2025-03-02');
  });
});
