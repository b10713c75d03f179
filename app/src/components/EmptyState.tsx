import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Scene, type SceneName } from '../illustrations/Scene';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

const PICTURE_WIDTH = 220;

interface EmptyStateProps {
  title: string;
  message?: string;
  scene?: SceneName;
  action?: { label: string; icon?: IconComponent; onPress(): void };
  /** Omits the picture, for use inside a section or a sheet. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { title, message, scene = 'park', action, isCompact, children } = props;
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {!isCompact && !isLargeText && <Scene category={scene} style={styles.picture} />}
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant={isCompact ? 'secondary' : 'primary'} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing, radii }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  picture: {
    width: PICTURE_WIDTH,
    height: 170,
    marginBottom: spacing.md,
    borderTopLeftRadius: PICTURE_WIDTH / 2,
    borderTopRightRadius: PICTURE_WIDTH / 2,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  message: { width: '100%', maxWidth: 320 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
