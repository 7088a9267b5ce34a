import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSentCopyPath, createDispatch, previewDispatchWarnings } from '../../api/dispatches';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDocumentSharing } from '../../hooks/useDocumentSharing';
import { useEntitlementGuard } from '../../hooks/useEntitlementGuard';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { buildRecipientValues, listAddresses, nameInvalidAddresses } from './recipients';
import { useSendConfirmation } from './useSendConfirmation';

const buildFormValues = defaults => ({
  ...buildRecipientValues(defaults),
  // "send" or "share", by the button that submitted the form.
  action: 'send',
  channel: defaults.channel,
  subject: defaults.subject,
  coverNote: defaults.coverNote,
  hasBlindCopy: true,
});

function buildTarget(values, contacts) {
  const getAddresses = field =>
    values.action === 'share' ? [] : listAddresses(values, contacts, field);
  return {
    channel: values.channel,
    recipients: getAddresses('recipients'),
    cc: getAddresses('cc'),
  };
}

async function fetchWarnings(http, target) {
  try {
    return (await previewDispatchWarnings(http, target)).warnings;
  } catch (error) {
    if (error.body?.fieldErrors) {
      error.body.fieldErrors = nameInvalidAddresses(error.body.fieldErrors, target);
    }
    throw error;
  }
}

/** Hold the Send form, and the `dispatch` that submitting it created. */
export function useSendForm(draftId, defaults) {
  const { t } = useTranslation('send');
  const { generateUuid } = useServices();
  const { http } = useWorkspace();
  const runIfEntitled = useEntitlementGuard();
  const confirmDispatch = useSendConfirmation();
  const creation = useWorkspaceMutation(createDispatch);
  const sharing = useDocumentSharing();
  const [pendingIssue, setPendingIssue] = useState(defaults.pendingIssue);
  // A double tap, or a retry after a lost response, repeats this id, so the server sends once.
  const [dispatchId, setDispatchId] = useState(() => generateUuid());

  async function submitDispatch(values) {
    const { action, subject, coverNote, hasBlindCopy } = values;
    const target = { draftId, ...buildTarget(values, defaults.contacts) };
    if (action === 'send' && target.recipients.length === 0) {
      form.setError('recipients', { message: t('recipients.required') }, { shouldFocus: true });
      return;
    }
    const warnings = await fetchWarnings(http, target);
    if (!(await confirmDispatch({ warnings, pendingIssue, action }))) {
      return;
    }
    const dispatch = await creation.mutateAsync({
      ...target,
      id: dispatchId,
      version: defaults.version,
      subject,
      coverNote,
      hasBlindCopy,
      acknowledgeWarnings: warnings.length > 0,
    });
    setPendingIssue(null);
    if (action === 'share' && dispatch?.hasCopy) {
      sharing.mutate({ path: buildSentCopyPath(dispatch), fileName: dispatch.fileName });
    }
  }

  const form = useServerForm({
    defaultValues: buildFormValues(defaults),
    onSubmit: submitDispatch,
  });

  function submitAction(action) {
    form.setValue('action', action);
    runIfEntitled(form.submitForm);
  }

  function reopenForm() {
    setDispatchId(generateUuid());
    creation.reset();
    sharing.reset();
  }

  return { form, dispatch: creation.data, sharing, submitAction, reopenForm };
}
