import { useWorkspaceMutation } from './workspaceQueries';

/**
 * A mutation for a list row, whose variables hold the item's `id`. FlashList reuses a row for other
 * items, so the pending and error states are returned only for the item that they belong to.
 */
export function useItemMutation(itemId, sendRequest, options) {
  const { mutate, variables, isPending, error } = useWorkspaceMutation(sendRequest, options);
  const isSameItem = variables?.id === itemId;
  return { mutate, isPending: isSameItem && isPending, error: isSameItem ? error : null };
}
