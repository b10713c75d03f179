import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BackButton } from './BackButton';
import { Text } from './Text';

/** The header does not scroll away, so its title scales as little as the system's navigation bar does. */
export const MAX_TITLE_FONT_SCALE = 1.3;

export interface ScreenHeaderProps {
  title?: string;
  /** A tab has a large title and no Back button. */
  isTab?: boolean;
  hasBackButton?: boolean;
  onBack?(): void;
  actions?: ReactNode;
}

export function ScreenHeader(props: ScreenHeaderProps): ReactElement {
  const { title, isTab = false, hasBackButton = !isTab, onBack, actions } = props;
  return (
    <View style={styles.header}>
      {hasBackButton && <BackButton onPress={onBack} />}
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant={isTab ? 'largeTitle' : 'heading'}
            numberOfLines={isTab ? 1 : 2}
            adjustsFontSizeToFit={isTab}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing, touchTarget }) => ({
  header: {
    minHeight: touchTarget + 2 * spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
}));
