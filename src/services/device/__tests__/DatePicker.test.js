import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-02-01');

afterEach(() => jest.clearAllMocks());

test('on ios turning the month wheel changes the date without ending the selection', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const [onChange, onSelect] = [jest.fn(), jest.fn()];
  render(<DatePicker value={new Date()} onChange={onChange} onSelect={onSelect} />);

  DateTimePicker.mock.lastCall[0].onValueChange({ nativeEvent: {} }, SELECTED_DATE);

  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  expect(onSelect).not.toHaveBeenCalled();
});

test('on ios Done selects the day that the calendar opened on', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onSelect = jest.fn();
  render(<DatePicker value={SELECTED_DATE} onSelect={onSelect} />);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

test('on android choosing a date calls onSelect', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onSelect = jest.fn();
  render(<DatePicker value={new Date()} onSelect={onSelect} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({ nativeEvent: {} }, SELECTED_DATE);

  expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
});

test('on android a re-render does not reopen the dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { rerender } = render(<DatePicker value={new Date(0)} onSelect={jest.fn()} />);

  rerender(<DatePicker value={new Date(1)} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
