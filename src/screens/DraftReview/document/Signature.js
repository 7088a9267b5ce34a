import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme/tokens';
import { BodyField } from './BodyField';
import { usePrintedFacts } from './DocumentContext';
import { DocumentText } from './DocumentText';
import { RecipientList } from './RecipientList';

/** Counsel's name, then any enclosures and copy recipients. */
export function Signature() {
  const { t } = useTranslation('review');
  const { counselName } = usePrintedFacts();
  return (
    <>
      <DocumentText variant="strong" style={styles.name}>
        {counselName}
      </DocumentText>
      <BodyField name="enclosures" prefix={t('prefixes.enclosures')} />
      <RecipientList name="copyRecipients" prefix={t('prefixes.copy')} />
    </>
  );
}

const styles = StyleSheet.create({ name: { paddingVertical: SPACING.md } });
