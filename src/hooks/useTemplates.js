import { listTemplates } from '../api/templates';
import { useWorkspaceQuery } from './workspaceQueries';

const selectItems = page => page.items;

export const useTemplates = () =>
  useWorkspaceQuery(['templates'], listTemplates, { select: selectItems });
