import { getDraft } from '../api/drafts';
import { useWorkspaceQuery } from './workspaceQueries';

export const useDraftQuery = draftId =>
  useWorkspaceQuery(['draft', draftId], http => getDraft(http, draftId));
