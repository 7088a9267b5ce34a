import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-02-01');

afterEach(() => jest.clearAllMocks());

test.each([
  ['ios', DateTimePicker],
  ['android', DateTimePickerAndroid.open],
])('on %s choosing a date calls onSelect', (platform, showPicker) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onSelect = jest.fn();
  render(<DatePicker value={new Date()} onSelect={onSelect} />);

  showPicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, SELECTED_DATE);

  expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

test('on android a re-render does not reopen the dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { rerender } = render(<DatePicker value={new Date(0)} onSelect={jest.fn()} />);

  rerender(<DatePicker value={new Date(1)} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
