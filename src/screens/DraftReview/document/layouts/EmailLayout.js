import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../../theme/tokens';
import { BlockList } from '../BlockList';
import { BodyField } from '../BodyField';
import { useDocument } from '../DocumentContext';
import { DocumentText } from '../DocumentText';
import { RecipientList } from '../RecipientList';
import { Divider } from '../Divider';

export function EmailLayout() {
  const { t } = useTranslation('review');
  const { draft } = useDocument();
  return (
    <>
      <RecipientList name="recipients" prefix={t('prefixes.to')} isRequired />
      <RecipientList name="copyRecipients" prefix={t('prefixes.copy')} />
      <Divider />
      <BodyField name="subject" variant="strong" prefix={t('prefixes.subject')} />
      <Divider />
      <BodyField name="markings" variant="strong" />
      <BodyField name="salutation" />
      <BlockList />
      <DocumentText style={styles.signOff}>{draft.printedSignOff}</DocumentText>
    </>
  );
}

const styles = StyleSheet.create({ signOff: { paddingVertical: SPACING.md } });
