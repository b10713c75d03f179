import type { User } from '@kinroam/domain/membership';
import { useUserId } from '../../services/currentUser';
import { useSessionStore } from './sessionStore';

export interface Session {
  /** Null for a guest. */
  userId: string | null;
  /** Live while online, and the last known copy offline. Null for a guest, and briefly after signing in. */
  user: User | null;
}

export function useSession(): Session {
  return { userId: useUserId(), user: useSessionStore((state) => state.user) };
}
