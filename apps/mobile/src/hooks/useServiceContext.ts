import { createContext, useContext } from 'react';
import type { ServiceContext } from '../services/serviceContext';
import type { Session } from '../services/session';

export interface SessionValue extends Session {
  /** False for the session that the app launched with. */
  isAfterAccountChange: boolean;
  /** Replaces this session, its query cache and its screens with those of the stored account. */
  reloadSession: () => void;
}

export const SessionContext = createContext<SessionValue | null>(null);

export function useSession(): SessionValue {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

/** The dependencies together with the database of the current account. */
export function useServiceContext(): ServiceContext {
  return useSession().context;
}
