import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { SPACING } from '../../../theme/tokens';
import { BodyField } from './BodyField';
import { useDocument } from './DocumentContext';
import { DocumentText } from './DocumentText';
import { formatCounselName } from './printedFacts';
import { RecipientList } from './RecipientList';

/** Counsel's name, then any enclosures and copy recipients. */
export function Signature() {
  const { t } = useTranslation('review');
  const { workspace } = useWorkspace();
  const { draft } = useDocument();
  return (
    <>
      <DocumentText variant="strong" style={styles.name}>
        {formatCounselName(draft, workspace)}
      </DocumentText>
      <BodyField name="enclosures" prefix={t('prefixes.enclosures')} />
      <RecipientList name="copyRecipients" prefix={t('prefixes.copy')} />
    </>
  );
}

const styles = StyleSheet.create({ name: { paddingVertical: SPACING.md } });
