import Briefcase from 'lucide-react-native/icons/briefcase';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/layout/Flex';
import { MatterPicker } from '../../components/matters/MatterPicker';

/** A null `matter` means all matters. */
export function MatterFilter({ matter, onChange }) {
  const { t } = useTranslation('actions');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectMatter(selectedMatter) {
    setIsPickerOpen(false);
    onChange(selectedMatter);
  }

  return (
    <Row gap="xxs" style={styles.shrinkable}>
      <Button
        label={matter?.title ?? t('filters.allMatters')}
        icon={Briefcase}
        variant={matter ? 'outline' : 'neutral'}
        isCompact
        style={styles.shrinkable}
        onPress={() => setIsPickerOpen(true)}
      />
      {matter && (
        <IconButton
          icon={X}
          label={t('filters.showAllMatters')}
          size="md"
          color="muted"
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <MatterPicker
          selectedId={matter?.id}
          onSelect={selectMatter}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
