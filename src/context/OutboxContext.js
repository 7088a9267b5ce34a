import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useIsForeground, useIsOnline } from '../hooks/deviceStatus';
import { useObservableValue } from '../hooks/useObservableValue';
import { hasContent } from '../services/outbox/itemContent';
import { OutboxStore } from '../services/outbox/OutboxStore';
import { OutboxUploader } from '../services/outbox/OutboxUploader';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const OutboxContext = createContext(null);

function useUploader(store) {
  const services = useServices();
  const queryClient = useQueryClient();
  const userId = useSession().user?.id;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const uploader = useMemo(() => {
    const onSubmitted = item =>
      queryClient.invalidateQueries({ queryKey: ['workspace', item.workspaceId] });
    return new OutboxUploader({ services, store, userId, onSubmitted });
  }, [queryClient, services, store, userId]);

  useEffect(() => (isOnline ? uploader.startUploading() : undefined), [isOnline, uploader]);

  useEffect(() => {
    if (isForeground) {
      uploader.flushItems();
    }
  }, [isForeground, uploader]);

  return uploader;
}

/** Renders nothing until the stored items have been read. */
export function OutboxProvider({ children }) {
  const { files } = useServices();
  const store = useMemo(() => new OutboxStore(files), [files]);
  const uploader = useUploader(store);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    store.loadItems().finally(() => setIsLoaded(true));
  }, [store]);

  const value = useMemo(() => ({ store, uploader }), [store, uploader]);
  return <OutboxContext value={value}>{isLoaded && children}</OutboxContext>;
}

/** @returns {{ store: OutboxStore, uploader: OutboxUploader }} */
export const useOutbox = () => useContext(OutboxContext);

const selectUnsentItems = (items, userId) =>
  items.filter(item => item.userId === userId && hasContent(item));

/** Return the signed-in user's items, submitted or not, from all of their workspaces. */
export function useUnsentItems() {
  const items = useObservableValue(useOutbox().store.items);
  return selectUnsentItems(items, useSession().user?.id);
}

export function useUnsentItemCount() {
  const userId = useSession().user?.id;
  return useObservableValue(
    useOutbox().store.items,
    items => selectUnsentItems(items, userId).length,
  );
}
