import { create } from 'zustand';

/** The signed-in user's id, or null for a guest. Only the auth feature sets it. */
export const useCurrentUserStore = create<{ userId: string | null }>(() => ({ userId: null }));

export function useUserId(): string | null {
  return useCurrentUserStore((state) => state.userId);
}
