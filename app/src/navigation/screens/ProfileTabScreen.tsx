import type { ReactNode } from 'react';

export function ProfileTabScreen(): ReactNode {
  return null;
}
