import type { ReactNode } from 'react';

export function StandingNotice(): ReactNode {
  return null;
}
