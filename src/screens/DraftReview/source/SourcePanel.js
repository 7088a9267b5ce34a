import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { QueryFallback } from '../../../components/common/QueryFallback';
import { RowGroup } from '../../../components/common/RowGroup';
import { useAppearance } from '../../../context/AppearanceContext';
import { useObservableValue } from '../../../hooks/useObservableValue';
import { ICON_SIZES } from '../../../theme/tokens';
import { useDocument } from '../document/DocumentContext';
import { CaptureSection } from './CaptureSection';
import { hasUnsavedCorrection } from './useCorrection';

export function SourcePanel({ viewer, commands }) {
  const { t } = useTranslation('review');
  const { colors } = useAppearance();
  const { draft } = useDocument();
  const [isExpandedByUser, setIsExpandedByUser] = useState(null);
  const hasCorrection = useObservableValue(viewer.corrections, hasUnsavedCorrection);
  const isExpanded = isExpandedByUser ?? (draft.status === 'failed' || hasCorrection);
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
      {isExpanded && <View>{sections ?? <QueryFallback query={viewer.query} />}</View>}
    </RowGroup>
  );
}
