import { useWindowDimensions } from 'react-native';

/** At a font scale of 1. */
const MIN_REGULAR_WIDTH = 390;

/** True on a small phone or with large text, where a row of buttons needs shorter labels. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
