import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { RowGroup } from '../../../components/common/RowGroup';
import { useAppearance } from '../../../context/AppearanceContext';
import { ICON_SIZES } from '../../../theme/tokens';
import { useDocument } from '../document/DocumentContext';
import { CaptureSection } from './CaptureSection';

export function SourcePanel({ viewer, commands }) {
  const { t } = useTranslation('review');
  const { colors } = useAppearance();
  const { draft } = useDocument();
  const [isExpandedByUser, setIsExpandedByUser] = useState(null);
  const isExpanded = isExpandedByUser ?? draft.status === 'failed';
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const sections = viewer.query.data?.items.map(source => (
    <CaptureSection key={source.index} source={source} viewer={viewer} commands={commands} />
  ));

  return (
    <RowGroup>
      <ListRow
        aria-label={t('source.title')}
        aria-expanded={isExpanded}
        icon={TextSearch}
        title={t('source.title')}
        description={t(`source.descriptions.${draft.captureKind}`)}
        trailing={<Chevron size={ICON_SIZES.md} color={colors.muted} />}
        onPress={() => setIsExpandedByUser(!isExpanded)}
      />
      {/* Once opened, it is hidden and not unmounted, so that a correction in progress is kept. */}
      {(isExpanded || isExpandedByUser !== null) && (
        <View style={!isExpanded && styles.hidden}>
          {sections ?? <QueryFallback query={viewer.query} />}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
