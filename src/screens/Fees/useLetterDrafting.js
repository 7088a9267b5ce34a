import { useNavigation } from '@react-navigation/native';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useEntitlementGuard } from '../../hooks/useEntitlementGuard';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';

/** `draftLetter()` calls `requestDraft(http, id)` and opens the new draft for review. */
export function useLetterDrafting(requestDraft, id) {
  const navigation = useNavigation();
  const runIfEntitled = useEntitlementGuard();
  const { mutate, isPending, error } = useWorkspaceMutation(requestDraft);
  const openDraft = ({ draftId }) => navigation.push(ROUTE_NAMES.draftReview, { draftId });
  const draftLetter = () => runIfEntitled(() => mutate(id, { onSuccess: openDraft }));
  return { draftLetter, isPending, error };
}
