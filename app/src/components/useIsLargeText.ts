import { useWindowDimensions } from 'react-native';

/** Above iOS's largest size outside the accessibility sizes (1.35), and Android's largest before version 14 (1.3). */
const MIN_LARGE_FONT_SCALE = 1.5;

/** True when text needs the whole width, so that rows stack and decorative pictures are omitted. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

/** The `numberOfLines` that holds about as much text as `lineCount` lines do at the default size. */
export function useScaledLineCount(lineCount: number): number {
  return Math.round(lineCount * Math.max(useWindowDimensions().fontScale, 1));
}
