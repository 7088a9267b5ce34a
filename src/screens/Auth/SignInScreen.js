import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { logInUser } from '../../api/auth';
import { BrandedPage } from '../../components/account/BrandedPage';
import { EmailField, PasswordField } from '../../components/account/credentialFields';
import { Button } from '../../components/common/Button';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { Row } from '../../components/layout/Flex';
import { LINK_PURPOSES } from '../../constants/linkPurposes';
import { ACCOUNT_ROUTE_NAMES } from '../../constants/routeNames';
import { useServerForm } from '../../hooks/useServerForm';
import { useSignIn } from '../../hooks/useSignIn';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const signIn = useSignIn(logInUser);
  const form = useServerForm({ defaultValues: { email: '', password: '' }, onSubmit: signIn });

  const openCodeRequest = purpose =>
    navigation.navigate(ACCOUNT_ROUTE_NAMES.codeRequest, {
      purpose,
      email: form.getValues('email'),
    });

  return (
    <BrandedPage>
      <EmailField
        form={form}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} returnKeyType="go" onSubmitEditing={form.submitForm} />
      <SubmitControls form={form} label={t('signIn.submit')} />
      <Button
        label={t('signIn.useCode')}
        icon={Mail}
        variant="neutral"
        onPress={() => openCodeRequest(LINK_PURPOSES.signIn)}
      />
      <Row wrap gap="xxs" justify="space-around">
        <Button
          label={t('signIn.forgotPassword')}
          variant="link"
          isCompact
          onPress={() => openCodeRequest(LINK_PURPOSES.passwordReset)}
        />
        <Button
          label={t('signIn.signUp')}
          variant="link"
          isCompact
          onPress={() => navigation.navigate(ACCOUNT_ROUTE_NAMES.signUp)}
        />
      </Row>
    </BrandedPage>
  );
}
