import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resetPassword, verifyLink } from '../../api/auth';
import { LINK_PURPOSES } from '../../constants/linkPurposes';
import { useServerForm } from '../../hooks/useServerForm';
import { useSignIn } from '../../hooks/useSignIn';
import { CodeField, NewPasswordField } from '../account/credentialFields';
import { SubmitControls } from '../forms/SubmitControls';
import { UnverifiedAccountFields } from './UnverifiedAccountFields';

/** Signs a signed-out user in by the `token` of a link, or by the code that was sent to `email`. */
export function LinkSignInForm({ purpose, token, email, onSignedIn }) {
  const { t } = useTranslation('auth');
  const isReset = purpose === LINK_PURPOSES.passwordReset;
  const signIn = useSignIn(isReset ? resetPassword : verifyLink);
  const [isAccountUnverified, setIsAccountUnverified] = useState(false);

  const form = useServerForm({
    defaultValues: { code: '', newPassword: '', password: '', startNewAccount: false },
    onSubmit: async ({ password, ...values }) => {
      try {
        await signIn({ token, email, ...values, password: isAccountUnverified ? password : null });
        onSignedIn?.();
      } catch (error) {
        if (error.code !== 'password_required') {
          throw error;
        }
        setIsAccountUnverified(true);
      }
    },
  });

  const submitForm = useEffectEvent(form.submitForm);
  useEffect(() => {
    if (token && !isReset) {
      submitForm();
    }
  }, [isReset, token]);

  return (
    <>
      {!token && (
        <CodeField form={form} autoFocus onSubmitEditing={isReset ? undefined : form.submitForm} />
      )}
      {isReset && <NewPasswordField form={form} />}
      {isAccountUnverified && <UnverifiedAccountFields form={form} />}
      <SubmitControls form={form} label={t(isReset ? 'link.savePassword' : 'continue')} />
    </>
  );
}
