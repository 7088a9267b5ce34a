import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useServices } from '../../context/ServicesContext';
import { formatIsoDate, formatShortDate } from '../../utils/dates';
import { Column } from '../layout/Flex';
import { PickerField } from './PickerField';

/** `value` is "YYYY-MM-DD" or null. With `isOptional`, the user can clear it. */
export function DateField({ value, onChange, isOptional, ...props }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { colors, isDark } = useAppearance();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const changeDate = date => onChange(formatIsoDate(date));

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date) {
    setIsPickerOpen(false);
    changeDate(date);
  }

  return (
    <Column gap="sm">
      <PickerField
        icon={Calendar}
        valueText={value && formatShortDate(value)}
        placeholder={t('chooseDate')}
        onPress={togglePicker}
        onClear={isOptional ? () => onChange(null) : undefined}
        {...props}
      />
      {isPickerOpen && (
        <DatePicker
          value={value ? parseISO(value) : new Date()}
          isDark={isDark}
          accentColor={colors.accent}
          onChange={changeDate}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
