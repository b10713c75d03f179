import type { ReactNode } from 'react';

export function GuestInvitation(_props: { title: string; message: string }): ReactNode {
  return null;
}
