import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PhotoThumbnail } from './PhotoThumbnail';

const MAX_COLUMN_COUNT = 3;
/** Of one thumbnail, by the number of thumbnails in its row. */
const ASPECT_RATIOS: Record<number, number> = { 1: 16 / 9, 2: 4 / 3, 3: 1 };

interface PhotoGridProps {
  photoIds: string[];
  /** Null when the reader is not told, or the owner has left. */
  ownerId: string | null;
  requiresToken: boolean;
}

/** The photos of one review or post, in full rows. Each opens the full-screen viewer. */
export function PhotoGrid({ photoIds, ownerId, requiresToken }: PhotoGridProps): ReactNode {
  if (photoIds.length === 0) return null;
  const photos = photoIds.map((id) => ({ id, ownerId }));
  const indexes = [...photoIds.keys()];
  const firstRowLength = photos.length > MAX_COLUMN_COUNT ? Math.floor(photos.length / 2) : photos.length;
  const rows = [indexes.slice(0, firstRowLength), indexes.slice(firstRowLength)].filter(
    (row) => row.length > 0,
  );

  return (
    <View style={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((index) => (
            <PhotoThumbnail
              key={index}
              photos={photos}
              index={index}
              requiresToken={requiresToken}
              style={{ flex: 1, aspectRatio: ASPECT_RATIOS[row.length] }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
}));
