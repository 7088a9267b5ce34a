import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../components/common/RowGroup';
import { FormTextField } from '../../components/forms/FormTextField';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Column } from '../../components/layout/Flex';
import { useWorkspace } from '../../context/WorkspaceContext';
import { SPACING } from '../../theme/tokens';

export function MessageSection({ form, hasCoverNote }) {
  const { t } = useTranslation('send');
  const { displayName, email } = useWorkspace().workspace.membership;
  const blindCopy = useController({ control: form.control, name: 'hasBlindCopy' }).field;
  const signOffHint = t('message.signOffHint', { name: displayName });
  return (
    <RowGroup label={t('message.title')}>
      <Column style={styles.fields}>
        <FormTextField
          form={form}
          name="subject"
          label={t('message.subject')}
          hint={!hasCoverNote && signOffHint}
        />
        {hasCoverNote && (
          <FormTextField
            form={form}
            name="coverNote"
            label={t('message.coverNote')}
            hint={signOffHint}
            multiline
          />
        )}
      </Column>
      <SwitchRow
        title={t('message.blindCopy')}
        description={email}
        value={blindCopy.value}
        onChange={blindCopy.onChange}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fields: { padding: SPACING.md } });
