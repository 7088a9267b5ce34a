import Check from 'lucide-react-native/icons/check';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** One choice among rows. Each of `options` is `{ value, label, description?, icon? }`. */
export function ChoiceGroup({ label, options, value, onChange }) {
  return (
    <RowGroup role="radiogroup" aria-label={label} label={label}>
      {options.map(option => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          icon={option.icon}
          title={option.label}
          description={option.description}
          trailing={
            option.value === value ? <IconTile icon={Check} size={24} isSolid isRound /> : null
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}
