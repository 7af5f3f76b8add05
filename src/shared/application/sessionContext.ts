import { useSyncExternalStore } from 'react';
import { createRequiredContext } from './createRequiredContext';
import type { Session, SessionStore } from './SessionStore';

export const [SessionStoreProvider, useSessionStore] =
  createRequiredContext<SessionStore>('SessionStoreProvider');

export function useSession(): Session | null {
  const sessionStore = useSessionStore();
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getSession);
}
