import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Platform, StyleSheet } from 'react-native';
import { i18n } from '../../locales/i18n';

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

/**
 * The calendar reports each turn of its month wheel as a change, and reports nothing for a tap on
 * the day that is already selected. Only the button can therefore end the selection.
 */
function IosCalendar({ value, isDark, accentColor, onChange, onSelect }) {
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={value}
        accentColor={accentColor}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.calendar}
        onValueChange={(event, date) => onChange(date)}
      />
      <Button title={i18n.t('done')} color={accentColor} onPress={() => onSelect(value)} />
    </>
  );
}

export function DatePicker(props) {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosCalendar {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
