import { useTranslation } from 'react-i18next';
import { updateWorkspace } from '../../api/workspaces';
import { PracticeFields } from '../../components/account/PracticeFields';
import { Card } from '../../components/common/Card';
import { LabeledCard } from '../../components/common/LabeledCard';
import { FormTextField } from '../../components/forms/FormTextField';
import { useWorkspace } from '../../context/WorkspaceContext';
import { SettingsFormFrame } from './SettingsFormFrame';
import { useSettingsForm } from './useSettingsForm';

function selectValues({ name, chambersName, jurisdiction, postNominals, address, dx, phone }) {
  return { name, chambersName, jurisdiction, postNominals, address, dx, phone };
}

export default function PracticeSettingsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'practice' });
  const { workspace } = useWorkspace();
  const form = useSettingsForm({ record: workspace, selectValues, saveChanges: updateWorkspace });

  return (
    <SettingsFormFrame title={t('title')} form={form}>
      <Card>
        <PracticeFields form={form} />
      </Card>
      <LabeledCard label={t('letterhead')}>
        <FormTextField
          form={form}
          name="postNominals"
          label={t('postNominals')}
          hint={t('postNominalsHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField form={form} name="address" label={t('address')} multiline />
        <FormTextField form={form} name="dx" label={t('dx')} autoCorrect={false} />
        <FormTextField form={form} name="phone" label={t('phone')} inputMode="tel" />
      </LabeledCard>
    </SettingsFormFrame>
  );
}
