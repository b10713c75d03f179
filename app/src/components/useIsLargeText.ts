import { useWindowDimensions } from 'react-native';

/** Above iOS's largest size outside the accessibility sizes (1.35), and Android's largest before version 14 (1.3). */
const MIN_LARGE_FONT_SCALE = 1.5;

/** True when text needs the whole width, so that rows stack and decorative pictures are omitted. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
