import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../../../context/WorkspaceContext';
import { SPACING } from '../../../../theme/tokens';
import { BlockList } from '../BlockList';
import { BodyField } from '../BodyField';
import { DocumentText } from '../DocumentText';
import { formatSignOff } from '../printedFacts';
import { RecipientList } from '../RecipientList';
import { Rule } from '../Rule';

export function EmailLayout() {
  const { t } = useTranslation('review');
  const { workspace, canEdit } = useWorkspace();
  return (
    <>
      <RecipientList name="recipients" prefix={t('prefixes.to')} isRequired />
      <RecipientList name="copyRecipients" prefix={t('prefixes.copy')} />
      <Rule />
      <BodyField name="subject" variant="strong" prefix={t('prefixes.subject')} />
      <Rule />
      <BodyField name="markings" variant="strong" />
      <BodyField name="salutation" />
      <BlockList />
      <DocumentText color={canEdit ? 'text' : 'muted'} style={styles.signOff}>
        {canEdit ? formatSignOff(workspace.membership) : t('senderSignOff')}
      </DocumentText>
    </>
  );
}

const styles = StyleSheet.create({ signOff: { paddingVertical: SPACING.md } });
