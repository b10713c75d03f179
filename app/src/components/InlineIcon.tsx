import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from './Icon';

const MAX_ICON_SCALE = 1.6;

/** An `Icon` that is read as part of a text, and so grows with the font scale. */
export function InlineIcon({
  size,
  ...iconProps
}: ComponentProps<typeof Icon> & { size: number }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Icon {...iconProps} size={size * Math.min(fontScale, MAX_ICON_SCALE)} />;
}
