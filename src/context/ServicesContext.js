import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { createHttp } from '../api/createHttp';
import { createQueryClient } from '../services/createQueryClient';
import { TokenStore } from '../services/TokenStore';

const ServicesContext = createContext(null);

/** Provides the device services, and the HTTP client and query cache that are built on them. */
export function ServicesProvider({ services, children }) {
  const [queryClient] = useState(createQueryClient);
  const value = useMemo(() => {
    const tokenStore = new TokenStore(services);
    return { ...services, tokenStore, http: createHttp(services, tokenStore) };
  }, [services]);

  useEffect(
    () => services.network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

/** @returns {import('../services/contracts').Services & { http: import('../api/createHttp').Http, tokenStore: TokenStore }} */
export const useServices = () => useContext(ServicesContext);
