import type { ReactNode } from 'react';

export function ForYouScreen(): ReactNode {
  return null;
}
