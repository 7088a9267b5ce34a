import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeUnverifiedEmail, verifyLink } from '../../api/auth';
import { LINK_PURPOSES } from '../../constants/linkPurposes';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useServerForm } from '../../hooks/useServerForm';
import { Button } from '../common/Button';
import { ModalCard } from '../common/ModalCard';
import { ThemedText } from '../common/ThemedText';
import { SubmitControls } from '../forms/SubmitControls';
import { Column } from '../layout/Flex';
import { CodeField, EmailField } from './credentialFields';
import { ResendCodeButton } from './ResendCodeButton';

function CodeForm({ email, onEditAddress }) {
  const { t } = useTranslation('auth');
  const { http } = useServices();
  const { reloadAccount } = useSession();
  const showToast = useToast();
  const form = useServerForm({
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      await verifyLink(http, { email, code });
      await reloadAccount();
      showToast(t('verify.done'));
    },
  });
  return (
    <>
      <ThemedText color="muted">{t('code.sentTo', { email })}</ThemedText>
      <CodeField form={form} onSubmitEditing={form.submitForm} />
      <SubmitControls form={form} label={t('verify.submit')} />
      <Column gap="xxs">
        <ResendCodeButton email={email} purpose={LINK_PURPOSES.verification} />
        <Button label={t('verify.editAddress')} variant="link" isCompact onPress={onEditAddress} />
      </Column>
    </>
  );
}

function AddressForm({ email, onSaved }) {
  const { t } = useTranslation('auth');
  const { http } = useServices();
  const { reloadAccount } = useSession();
  const form = useServerForm({
    defaultValues: { email },
    onSubmit: async values => {
      await changeUnverifiedEmail(http, values);
      await reloadAccount();
      onSaved();
    },
  });
  return (
    <>
      <EmailField form={form} autoFocus onSubmitEditing={form.submitForm} />
      <SubmitControls form={form} label={t('request.submit')} />
    </>
  );
}

export function VerifyEmailModal({ email, onClose }) {
  const { t } = useTranslation('auth');
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  return (
    <ModalCard title={t('verify.title')} onClose={onClose}>
      {isEditingAddress ? (
        <AddressForm email={email} onSaved={() => setIsEditingAddress(false)} />
      ) : (
        <CodeForm email={email} onEditAddress={() => setIsEditingAddress(true)} />
      )}
    </ModalCard>
  );
}
