import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Scene, type SceneName } from '../illustrations/Scene';
import { useIsLargeText } from './useIsLargeText';

/** A decorative picture above a form or a sheet's text. Renders nothing with large text. */
export function ScenePicture({ scene }: { scene: SceneName }): ReactNode {
  if (useIsLargeText()) return null;
  return <Scene category={scene} style={styles.picture} />;
}

const styles = StyleSheet.create(({ radii }) => ({ picture: { aspectRatio: 2, borderRadius: radii.card } }));
