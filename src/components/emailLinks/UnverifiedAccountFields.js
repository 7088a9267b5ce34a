import { useTranslation } from 'react-i18next';
import { PasswordField } from '../account/credentialFields';
import { Banner } from '../common/Banner';
import { ChoiceGroup } from '../forms/ChoiceGroup';

/** The two ways past an unverified account at the user's address: its password, or a new account. */
export function UnverifiedAccountFields({ form }) {
  const { t } = useTranslation('auth', { keyPrefix: 'unverifiedAccount' });
  const startNewAccount = form.watch('startNewAccount');
  return (
    <>
      <Banner message={t('message')} />
      <ChoiceGroup
        options={[
          { value: false, label: t('open'), description: t('openHint') },
          { value: true, label: t('startNew'), description: t('startNewHint') },
        ]}
        value={startNewAccount}
        onChange={value => form.setValue('startNewAccount', value)}
      />
      {!startNewAccount && (
        <PasswordField form={form} label={t('password')} onSubmitEditing={form.submitForm} />
      )}
    </>
  );
}
