import { useMutation } from '@tanstack/react-query';

/** Return `{ runAction, isPending, error }` for work on this phone. `runAction` takes an async function. */
export function useDeviceAction(options) {
  const { mutate, isPending, error } = useMutation({ mutationFn: action => action(), ...options });
  return { runAction: mutate, isPending, error };
}
