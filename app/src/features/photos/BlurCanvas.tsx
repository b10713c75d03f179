import { listBlurBoxCorners, type BlurBox, type ImagePoint } from '@kinroam/domain/photos';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { playHaptic } from '../../components/haptics';
import { BlurPreview, type DisplaySize } from './BlurPreview';
import { applyDrag, findBoxIndex, type BoxSelection, type Drag } from './boxDrag';
import type { LocalPhoto } from './photoDraft';

/** The margin around the photo, in which a drag can start and a handle can be drawn. */
const MARGIN = 16;
const HANDLE_RADIUS = 7;
const MIN_DRAG_DISTANCE = 4;
const OVERLAY_STYLE = { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } as const;

interface BlurCanvasProps {
  photo: LocalPhoto;
  selectedIndex: number | null;
  onChange(selection: BoxSelection): void;
}

function BoxOutline({
  box,
  size,
  isSelected,
}: {
  box: BlurBox;
  size: DisplaySize;
  isSelected: boolean;
}): ReactElement {
  const { onColor, scrim } = useUnistyles().theme.colors;
  const { width, height } = size;
  const rectangle = {
    x: box.x * width,
    y: box.y * height,
    width: box.w * width,
    height: box.h * height,
    fill: 'none',
  };
  return (
    <G transform={`translate(${MARGIN} ${MARGIN})`}>
      <Rect {...rectangle} stroke={scrim} strokeWidth={4} />
      <Rect
        {...rectangle}
        stroke={onColor}
        strokeWidth={2}
        strokeDasharray={isSelected ? undefined : [6, 4]}
      />
      {isSelected &&
        listBlurBoxCorners(box).map(({ corner }, index) => (
          <Circle
            key={index}
            cx={corner.x * width}
            cy={corner.y * height}
            r={HANDLE_RADIUS}
            fill={onColor}
            stroke={scrim}
            strokeWidth={2}
          />
        ))}
    </G>
  );
}

function DrawingSurface({
  photo,
  selectedIndex,
  onChange,
  size,
}: BlurCanvasProps & { size: DisplaySize }): ReactElement {
  const { t } = useTranslation();
  const [origin, setOrigin] = useState<Drag['origin'] | null>(null);
  const [position, setPosition] = useState<Drag['position'] | null>(null);
  const selection = { blurBoxes: photo.blurBoxes, selectedIndex };
  const shown = origin && position ? applyDrag(selection, { origin, position }, size) : selection;

  function toImagePoint({ x, y }: { x: number; y: number }): ImagePoint {
    return { x: (x - MARGIN) / size.width, y: (y - MARGIN) / size.height };
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin((event) => setOrigin(toImagePoint(event)))
    .onStart(() => playHaptic('selection'))
    .onUpdate((event) => setPosition(toImagePoint(event)))
    .onEnd(
      (event) => origin && onChange(applyDrag(selection, { origin, position: toImagePoint(event) }, size)),
    )
    .onFinalize(() => {
      setOrigin(null);
      setPosition(null);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((event) =>
      onChange({ ...selection, selectedIndex: findBoxIndex(photo.blurBoxes, toImagePoint(event)) }),
    );

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="img"
        aria-label={t('photos.editor.canvas', { count: photo.blurBoxes.length })}
        style={styles.surface}
      >
        <BlurPreview fileId={photo.fileId} blurBoxes={shown.blurBoxes} size={size} />
        <Svg width={size.width + 2 * MARGIN} height={size.height + 2 * MARGIN} style={OVERLAY_STYLE}>
          {shown.blurBoxes.map((box, index) => (
            <BoxOutline key={index} box={box} size={size} isSelected={index === shown.selectedIndex} />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

/** The photo, as large as the space allows, on which boxes are drawn, moved and resized. */
export function BlurCanvas(props: BlurCanvasProps): ReactElement {
  const { width, height } = props.photo;
  const [area, setArea] = useState<DisplaySize>({ width: 0, height: 0 });
  const scale = Math.min((area.width - 2 * MARGIN) / width, (area.height - 2 * MARGIN) / height);
  return (
    <View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={styles.area}>
      {scale > 0 && <DrawingSurface {...props} size={{ width: width * scale, height: height * scale }} />}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  area: {
    flex: 1,
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  surface: { padding: MARGIN },
}));
