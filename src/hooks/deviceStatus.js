// ServicesProvider feeds both managers from the device.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useIsForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
