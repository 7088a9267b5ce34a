import { useTranslation } from 'react-i18next';
import { updateWorkspace } from '../../api/workspaces';
import { Card } from '../../components/common/Card';
import { LabeledCard } from '../../components/common/LabeledCard';
import { FormTextField } from '../../components/forms/FormTextField';
import { useWorkspace } from '../../context/WorkspaceContext';
import { CURRENCY_SYMBOLS } from '../../utils/money';
import { buildFeeUpdate, selectFeeValues } from './feeSettings';
import { SettingsFormFrame } from './SettingsFormFrame';
import { useSettingsForm } from './useSettingsForm';
import { VatFields } from './VatFields';

export default function FeeSettingsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'fees' });
  const { workspace } = useWorkspace();
  const form = useSettingsForm({
    record: workspace,
    selectValues: selectFeeValues,
    saveChanges: (http, changes) => updateWorkspace(http, buildFeeUpdate(changes)),
  });

  return (
    <SettingsFormFrame title={t('title')} form={form}>
      <Card>
        <FormTextField
          form={form}
          name="defaultHourlyRate"
          label={t('hourlyRate', { symbol: CURRENCY_SYMBOLS[workspace.currency] })}
          hint={t('hourlyRateHint')}
          inputMode="decimal"
        />
      </Card>
      <VatFields form={form} />
      <LabeledCard label={t('feeNotes')}>
        <FormTextField
          form={form}
          name="feeNotePrefix"
          label={t('prefix')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="nextFeeNoteNumber"
          label={t('nextNumber')}
          hint={t('nextNumberHint')}
          rules={{ validate: text => /^\d+$/.test(text.trim()) || t('nextNumberInvalid') }}
          inputMode="numeric"
        />
        <FormTextField
          form={form}
          name="bankDetails"
          label={t('bankDetails')}
          hint={t('bankDetailsHint')}
          autoCorrect={false}
          multiline
        />
        <FormTextField
          form={form}
          name="feeNoteLegend"
          label={t('legend')}
          hint={t('legendHint')}
          multiline
        />
      </LabeledCard>
    </SettingsFormFrame>
  );
}
