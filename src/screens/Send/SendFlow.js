import { usePreventRemove } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VerifyEmailBanner } from '../../components/account/VerifyEmailBanner';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useToast } from '../../context/ToastContext';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { FormatSection } from './FormatSection';
import { MessageSection } from './MessageSection';
import { RecipientsSection } from './RecipientsSection';
import { SendActions } from './SendActions';
import { SendResult } from './SendResult';
import { useSendForm } from './useSendForm';

const TYPED_FIELDS = ['recipients', 'cc', 'subject', 'coverNote'];

/** The form, which gives way to the result once a dispatch exists. */
export function SendFlow({ title, draftId, defaults }) {
  const { t } = useTranslation('send');
  const showToast = useToast();
  const { form, dispatch, isCreating, sharing, submitAction, reopenForm } = useSendForm(
    draftId,
    defaults,
  );
  const channel = useController({ control: form.control, name: 'channel' }).field;
  const isAttachment = channel.value !== 'email';
  const { dirtyFields } = form.formState;
  useDiscardConfirmation(
    !dispatch && !isCreating && TYPED_FIELDS.some(field => dirtyFields[field]),
  );
  usePreventRemove(isCreating, () => showToast(t('waitForResult')));

  if (dispatch) {
    return (
      <SendResult
        title={title}
        createdDispatch={dispatch}
        sharing={sharing}
        onReopenForm={reopenForm}
      />
    );
  }
  return (
    <Screen
      title={title}
      footer={<SendActions form={form} canShare={isAttachment} onSubmit={submitAction} />}
    >
      <ScrollContent>
        <VerifyEmailBanner />
        <FormatSection
          draftId={draftId}
          fileName={defaults.fileName}
          channel={channel.value}
          onChange={channel.onChange}
        />
        <RecipientsSection form={form} contacts={defaults.contacts} />
        <MessageSection form={form} hasCoverNote={isAttachment} />
      </ScrollContent>
    </Screen>
  );
}
