// Fields of a useServerForm form, with the keyboard and autofill settings that each one needs.
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { FormTextField } from '../forms/FormTextField';

export function DisplayNameField(props) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="displayName"
      label={t('fields.displayName')}
      icon={UserRound}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="email"
      label={t('fields.email')}
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}

/** With `isNew`, the field states the rule and lets a password manager suggest a password. */
export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label={t('fields.password')}
      hint={isNew && t('fields.passwordHint')}
      icon={Lock}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          color="muted"
          size="md"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField({ form }) {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      form={form}
      name="newPassword"
      label={t('fields.newPassword')}
      isNew
      onSubmitEditing={form.submitForm}
    />
  );
}

export function CodeField(props) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="code"
      label={t('fields.code')}
      placeholder={t('fields.codePlaceholder')}
      icon={KeyRound}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
