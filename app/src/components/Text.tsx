import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { TYPOGRAPHY, type TextVariant, type Tone } from '../theme/tokens';

/** Large type scales less than body text, as the system's own does, so that a word still fits on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  largeTitle: 1.4,
  title: 1.5,
  heading: 1.7,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

export function Text(props: TextProps): ReactElement {
  const { variant = 'body', tone = 'foreground', isCentered = false, style, ...textProps } = props;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[styles.text(variant, tone), isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, tone: Tone) => ({
    ...TYPOGRAPHY[variant],
    color: theme.colors[tone],
    // A right-to-left paragraph aligns right, but a name stays beside its avatar or picture.
    textAlign: variant === 'body' ? undefined : 'left',
  }),
  centered: { maxWidth: '100%', textAlign: 'center' },
}));
