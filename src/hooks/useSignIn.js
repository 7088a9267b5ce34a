import { useRef } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';

/**
 * Return `signIn(body)`, which starts a session with the result of `requestTokens(http, body)`.
 * A sign-up or a code works only once, so a retry after the account failed to load reuses the tokens.
 */
export function useSignIn(requestTokens) {
  const { http } = useServices();
  const { startSession } = useSession();
  const lastResponseRef = useRef(null);

  return async function signIn(body) {
    const bodyJson = JSON.stringify(body);
    if (lastResponseRef.current?.bodyJson !== bodyJson) {
      lastResponseRef.current = { bodyJson, tokens: await requestTokens(http, body) };
    }
    await startSession(lastResponseRef.current.tokens);
  };
}
