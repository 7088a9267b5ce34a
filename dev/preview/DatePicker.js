import { parseISO } from 'date-fns/parseISO';
import { formatIsoDate } from '../../src/utils/dates';

const buildStyle = (isDark, accentColor) => ({
  padding: 12,
  border: `1px solid ${accentColor}`,
  borderRadius: 10,
  font: '15px system-ui',
  colorScheme: isDark ? 'dark' : 'light',
});

export function DatePicker({ value, isDark, accentColor, onSelect, onDismiss }) {
  return (
    <input
      type="date"
      data-testid="date-picker"
      required
      // A half-typed year is below this minimum, and so is not selected.
      min="1900-01-01"
      defaultValue={formatIsoDate(value)}
      style={buildStyle(isDark, accentColor)}
      onInput={({ target }) => target.validity.valid && onSelect(parseISO(target.value))}
      onKeyDown={({ key }) => key === 'Escape' && onDismiss()}
    />
  );
}
