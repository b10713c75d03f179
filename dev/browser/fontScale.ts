import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

/**
 * react-native-web always reports a `fontScale` of 1. After each resize, this reports the scale of the page's root
 * font size instead, so that the layouts for large text can be viewed. Call it before the app subscribes.
 */
export function reportRootFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX;
  });
}
