import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

/** The library's Android component reopens its dialog, and resets the date, on each render. */
function AndroidDateDialog({ value, onSelect, onDismiss }) {
  const [initialValue] = useState(value);
  const selectDate = useEffectEvent(onSelect);
  const dismissDialog = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      onValueChange: (event, date) => selectDate(date),
      onDismiss: () => dismissDialog(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [initialValue]);
  return null;
}

export function DatePicker({ value, isDark, accentColor, onSelect, onDismiss }) {
  if (Platform.OS === 'android') {
    return <AndroidDateDialog value={value} onSelect={onSelect} onDismiss={onDismiss} />;
  }
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(event, date) => onSelect(date)}
    />
  );
}
