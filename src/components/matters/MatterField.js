import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatterDirectory } from '../../hooks/useMatterDirectory';
import { PickerField } from '../forms/PickerField';
import { MatterPicker } from './MatterPicker';

/** `value` is a matter's id or null. With `isOptional`, the user can clear it. */
export function MatterField({ value, onChange, isOptional, ...props }) {
  const { t } = useTranslation('matters');
  const { matters } = useMatterDirectory();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A matter that was just created is not in the directory yet.
  const [pickedMatter, setPickedMatter] = useState(null);
  const matter = [...matters, pickedMatter].find(candidate => candidate?.id === value);

  function selectMatter(selectedMatter) {
    setIsPickerOpen(false);
    setPickedMatter(selectedMatter);
    onChange(selectedMatter.id);
  }

  return (
    <>
      <PickerField
        icon={Briefcase}
        label={t('picker.label')}
        placeholder={t('picker.title')}
        valueText={matter?.title}
        onPress={() => setIsPickerOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
        {...props}
      />
      {isPickerOpen && (
        <MatterPicker
          selectedId={value}
          onSelect={selectMatter}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
