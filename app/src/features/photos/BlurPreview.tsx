import type { BlurBox } from '@kinroam/domain/photos';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDraftFileUri } from './draftFileQueries';

const BLUR_RADIUS = 40;

export interface DisplaySize {
  width: number;
  height: number;
}

interface BlurPreviewProps {
  fileId: string;
  blurBoxes: BlurBox[];
  size: DisplaySize;
}

/** A local photo with each box showing a blurred copy. The server's mask is stronger than this preview. */
export function BlurPreview({ fileId, blurBoxes, size }: BlurPreviewProps): ReactElement {
  const uri = useDraftFileUri(fileId);
  const { width, height } = size;
  const imageProps = {
    source: uri,
    cachePolicy: 'memory',
    contentFit: 'fill',
    accessibilityLabel: '',
  } as const;
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Image {...imageProps} style={size} />
      {blurBoxes.map(({ x, y, w, h }, index) => (
        <View
          key={index}
          style={[styles.box, { left: x * width, top: y * height, width: w * width, height: h * height }]}
        >
          <Image
            {...imageProps}
            blurRadius={BLUR_RADIUS}
            style={{ ...size, position: 'absolute', left: -x * width, top: -y * height }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  frame: { pointerEvents: 'none', backgroundColor: colors.fill },
  box: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.outline },
}));
