import { useSyncExternalStore } from 'react';

/** Re-render when the part of an ObservableValue that `selectPart` returns has changed. */
export const useObservableValue = (observable, selectPart = value => value) =>
  useSyncExternalStore(observable.subscribe, () => selectPart(observable.getValue()));
