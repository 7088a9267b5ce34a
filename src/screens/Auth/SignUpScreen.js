import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signUpUser } from '../../api/auth';
import { BrandedPage } from '../../components/account/BrandedPage';
import {
  DisplayNameField,
  EmailField,
  PasswordField,
} from '../../components/account/credentialFields';
import { EMPTY_PRACTICE, PracticeFields } from '../../components/account/PracticeFields';
import { Button } from '../../components/common/Button';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { LINK_PURPOSES } from '../../constants/linkPurposes';
import { ACCOUNT_ROUTE_NAMES } from '../../constants/routeNames';
import { useServerForm } from '../../hooks/useServerForm';
import { useSignIn } from '../../hooks/useSignIn';
import { BackToSignInButton } from './BackToSignInButton';

const ACCOUNT_TYPES = ['barrister', 'staff'];

export default function SignUpScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const signUp = useSignIn(signUpUser);
  const [accountType, setAccountType] = useState('barrister');
  const isBarrister = accountType === 'barrister';

  const form = useServerForm({
    defaultValues: { displayName: '', email: '', password: '', workspace: EMPTY_PRACTICE },
    onSubmit: ({ workspace, ...user }) => {
      const name = workspace.name.trim() || user.displayName;
      return signUp({ ...user, workspace: isBarrister ? { ...workspace, name } : null });
    },
  });

  const openCodeRequest = () =>
    navigation.navigate(ACCOUNT_ROUTE_NAMES.codeRequest, {
      purpose: LINK_PURPOSES.signIn,
      email: form.getValues('email'),
    });

  return (
    <BrandedPage title={t('signUp.title')} message={t(`signUp.${accountType}.message`)}>
      <SegmentedControl
        options={ACCOUNT_TYPES.map(value => ({ value, label: t(`signUp.${value}.tab`) }))}
        value={accountType}
        onChange={setAccountType}
      />
      <DisplayNameField form={form} />
      <EmailField form={form} />
      <PasswordField form={form} isNew />
      {isBarrister && (
        <PracticeFields
          form={form}
          pathPrefix="workspace."
          nameHint={t('fields.practiceNameHint')}
        />
      )}
      <SubmitControls form={form} label={t(`signUp.${accountType}.submit`)} />
      {form.submitError?.code === 'email_taken' && (
        <Button label={t('signIn.useCode')} variant="neutral" onPress={openCodeRequest} />
      )}
      <BackToSignInButton />
    </BrandedPage>
  );
}
