import { useMutation, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { fetchUpcomingDueDates, syncActionReminders } from '../services/actionReminders';
import { useStoredPreference } from './useStoredPreference';
import { buildQueryKey } from './workspaceQueries';

/** Return `[isEnabled, saveIsEnabled, isLoading]` for the signed-in user on this phone. */
export const useReminderPreference = () =>
  useStoredPreference(`reminders/${useSession().user?.id}`, false);

const combineDueDates = queries =>
  queries.every(query => query.data) ? queries.flatMap(query => query.data) : null;

/**
 * Keep this phone's reminders in step with the open actions in all of the user's workspaces.
 * Opting out or signing out leaves no workspace to query, which cancels them.
 */
export function useActionReminders() {
  const { http, notifications } = useServices();
  const { workspaces } = useSession();
  const [isEnabled, , isPreferenceLoading] = useReminderPreference();

  const dueDates = useQueries({
    queries: (isEnabled ? workspaces : []).map(workspace => ({
      queryKey: buildQueryKey(workspace, ['upcomingDueDates']),
      queryFn: () => fetchUpcomingDueDates(http.scopeToWorkspace(workspace.id)),
    })),
    combine: combineDueDates,
  });

  const { mutate: syncReminders } = useMutation({
    mutationFn: dates => syncActionReminders(notifications, dates),
    // Mutations that share a scope run one at a time, so the latest dates win.
    scope: { id: 'actionReminders' },
    retry: 2,
  });

  useEffect(() => {
    // After an offline launch the dates are unknown, and the scheduled reminders must stay.
    if (dueDates && !isPreferenceLoading) {
      syncReminders(dueDates);
    }
  }, [dueDates, isPreferenceLoading, syncReminders]);
}
