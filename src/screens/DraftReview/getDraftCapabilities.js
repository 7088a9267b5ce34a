/** Return what the user may do with `draft`. `canEdit` is false for a viewer. */
export function getDraftCapabilities(draft, canEdit) {
  const hasContent = Boolean(draft.title);
  const canArchive = canEdit && draft.status !== 'archived';
  const canWrite = canArchive && draft.status !== 'processing';
  const isEditable = canWrite && !draft.issuedFeeNote;
  const isCancelled = Boolean(draft.issuedFeeNote?.cancelledAt);
  return {
    hasContent,
    isEditable,
    canArchive,
    canSend: canWrite && hasContent && !isCancelled,
    canAppend: isEditable && hasContent && !draft.sentAt,
    canRegenerate: isEditable && draft.canRegenerate,
    canReissue: canWrite && Boolean(draft.issuedFeeNote) && !isCancelled,
  };
}
