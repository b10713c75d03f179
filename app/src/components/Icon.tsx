import type { LucideProps } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { ICON_STROKE_WIDTH, type Tone } from '../theme/tokens';

export type IconComponent = ComponentType<LucideProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: Tone | 'star' | 'outline';
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, size = 20, tone = 'foreground', isFilled }: IconProps): ReactElement {
  const color = useUnistyles().theme.colors[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={isFilled ? color : 'none'} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}
