import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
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

/** Resolve with the result of `request`, or with null if the user goes back before it settles. */
async function waitUnlessLeaving(navigation, request) {
  let isLeaving = false;
  const unsubscribe = navigation.addListener('beforeRemove', () => {
    isLeaving = true;
  });
  const result = await request.finally(unsubscribe);
  return isLeaving ? null : result;
}

/** Hold the Send form, and the `dispatch` that submitting it created. */
export function useSendForm(draftId, defaults) {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const { generateUuid } = useServices();
  const { http } = useWorkspace();
  const runIfEntitled = useEntitlementGuard();
  const confirmDispatch = useSendConfirmation();
  const creation = useWorkspaceMutation(createDispatch);
  const sharing = useDocumentSharing();
  const [pendingIssue, setPendingIssue] = useState(defaults.pendingIssue);
  // A retry after a lost response repeats this id, so the server sends once.
  const [dispatchId, setDispatchId] = useState(() => generateUuid());
  // A second tap can arrive before the render that disables the buttons.
  const isSubmittingRef = useRef(false);

  async function submitDispatch(values) {
    const { action, subject, coverNote, hasBlindCopy } = values;
    const target = { draftId, ...buildTarget(values, defaults.contacts) };
    if (action === 'send' && target.recipients.length === 0) {
      form.setError('recipients', { message: t('recipients.required') }, { shouldFocus: true });
      return;
    }
    const warnings = await waitUnlessLeaving(navigation, fetchWarnings(http, target));
    if (!warnings || !(await confirmDispatch({ warnings, pendingIssue, action }))) {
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

  async function submitAction(action) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    form.setValue('action', action);
    await runIfEntitled(form.submitForm);
    isSubmittingRef.current = false;
  }

  function reopenForm() {
    setDispatchId(generateUuid());
    creation.reset();
    sharing.reset();
  }

  return {
    form,
    dispatch: creation.data,
    isCreating: creation.isPending,
    sharing,
    submitAction,
    reopenForm,
  };
}
