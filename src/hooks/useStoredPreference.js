import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';

/** Return `[value, saveValue, isLoading]` for a non-secret setting that is kept on this device. */
export function useStoredPreference(name, defaultValue) {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const storageKey = `preference/${name}`;

  const query = useQuery({
    queryKey: ['preference', name],
    queryFn: async () => JSON.parse(await keyValueStore.getItem(storageKey)),
    networkMode: 'always',
    staleTime: 'static',
  });

  const saveValue = useCallback(
    value => {
      queryClient.setQueryData(['preference', name], value);
      return keyValueStore.setItem(storageKey, JSON.stringify(value));
    },
    [keyValueStore, name, queryClient, storageKey],
  );

  return [query.data ?? defaultValue, saveValue, query.isPending];
}
