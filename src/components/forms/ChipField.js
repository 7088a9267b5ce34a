import { ChipGroup } from './ChipGroup';
import { FieldFrame } from './FieldFrame';

export function ChipField({ label, hint, errorMessage, ...props }) {
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <ChipGroup label={label} wrap {...props} />
    </FieldFrame>
  );
}
