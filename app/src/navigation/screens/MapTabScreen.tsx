import type { ReactNode } from 'react';

export function MapTabScreen(): ReactNode {
  return null;
}
