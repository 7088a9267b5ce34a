import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { buildDraftFilePath, reissueFeeNote } from '../../api/dispatches';
import { archiveDraft, regenerateDraft, restoreDraft, updateDraft } from '../../api/drafts';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useToast } from '../../context/ToastContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { buildQueryKey, useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { findContentCorrections, findCorrections } from './editor/findCorrections';
import { getDraftedText } from './source/sourceSpans';

/**
 * Everything that the user can do with the draft. Each command saves the unsaved edits first, and
 * stops if it cannot. `onCorrections` receives the names and terms that a saved edit corrected.
 */
export function useDraftCommands(draft, editor, onCorrections) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { workspace, http } = useWorkspace();
  const mutation = useWorkspaceMutation((_http, runCommand) => runCommand());
  // False if an archived status can only mean that another device archived the open draft.
  const [isArchiveExpected, setIsArchiveExpected] = useState(draft.status === 'archived');
  const { id } = draft;
  const getBaseVersion = () => editor.getValue().base.version;

  async function writeDraft(sendRequest, body) {
    const newDraft = await sendRequest(http, { id, version: getBaseVersion(), ...body });
    queryClient.setQueryData(buildQueryKey(workspace, ['draft', newDraft.id]), newDraft);
    return newDraft;
  }

  async function saveEdits() {
    const { base, content, conflict } = editor.getValue();
    const isSaved = await editor.saveEdits(update => writeDraft(updateDraft, update));
    if (isSaved) {
      onCorrections(findContentCorrections(base.content, content));
    } else {
      showToast(t(conflict ? 'conflict.chooseFirst' : 'invalidField'));
    }
    return isSaved;
  }

  /** `onDone` is skipped if the user has left the screen in the meantime. */
  function runAfterSave({ sendRequest, onDone }) {
    Keyboard.dismiss();
    mutation.mutate(async () => {
      if (editor.getValue().isDirty && !(await saveEdits())) {
        return;
      }
      const result = await sendRequest?.();
      if (navigation.isFocused()) {
        onDone?.(result);
      }
    });
  }

  const openScreen = (routeName, params) =>
    runAfterSave({ onDone: () => navigation.navigate(routeName, params) });

  return {
    isArchiveExpected,
    isPending: mutation.isPending,
    error: mutation.error,
    retryCommand: () => mutation.mutate(mutation.variables),

    keepEdits: () => {
      mutation.reset();
      editor.keepEdits();
    },
    discardEdits: () => {
      mutation.reset();
      editor.discardEdits();
    },
    saveDraft: () => runAfterSave({}),
    saveAndLeave: navigationAction =>
      runAfterSave({ onDone: () => navigation.dispatch(navigationAction) }),
    openSend: () =>
      runAfterSave({
        onDone: () =>
          navigation.navigate(ROUTE_NAMES.send, { draftId: id, reviewedVersion: getBaseVersion() }),
      }),
    openVersions: () => openScreen(ROUTE_NAMES.draftVersions, { draftId: id }),
    openCapture: () => openScreen(ROUTE_NAMES.capture, { appendToDraftId: id }),
    openPreview: () =>
      openScreen(ROUTE_NAMES.pdfPreview, {
        path: buildDraftFilePath(id, 'pdf'),
        fileName: `${draft.fileName}.pdf`,
      }),
    fileDraft: matterId =>
      runAfterSave({ sendRequest: () => writeDraft(updateDraft, { matterId }) }),
    regenerateDraft: type =>
      runAfterSave({ sendRequest: () => writeDraft(regenerateDraft, { type }) }),
    correctSource: (source, text, onCorrected) =>
      runAfterSave({
        sendRequest: () =>
          writeDraft(regenerateDraft, { correctedTexts: [{ sourceIndex: source.index, text }] }),
        onDone: () => {
          onCorrections(findCorrections(getDraftedText(source), text));
          onCorrected();
        },
      }),
    reissueFeeNote: () =>
      runAfterSave({
        sendRequest: () => writeDraft(reissueFeeNote),
        onDone: newDraft => navigation.replace(ROUTE_NAMES.draftReview, { draftId: newDraft.id }),
      }),
    archiveDraft: () =>
      runAfterSave({
        sendRequest: () => writeDraft(archiveDraft),
        onDone: () => {
          setIsArchiveExpected(true);
          showToast(t('movedToArchive'));
          navigation.goBack();
        },
      }),
    // An archived draft cannot be saved until it is restored.
    restoreDraft: () => mutation.mutate(() => writeDraft(restoreDraft, { version: draft.version })),
  };
}
