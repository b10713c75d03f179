import type { ReactNode } from 'react';

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  return children;
}
