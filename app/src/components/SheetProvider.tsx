import type { ReactNode } from 'react';

export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
