import { MAX_BLUR_BOX_COUNT, moveBlurBox, scaleBlurBox, type BlurBox } from '@kinroam/domain/photos';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { addBox, replaceBox, type BoxSelection } from './boxDrag';

const CENTRED_BOX: BlurBox = { x: 0.375, y: 0.375, w: 0.25, h: 0.25 };
const MOVE_STEP = 0.05;
const SCALE_STEP = 1.25;

const ADJUSTMENTS = [
  {
    name: 'moveLeft',
    icon: ArrowLeft,
    adjustBox: (box: BlurBox) => moveBlurBox(box, { x: -MOVE_STEP, y: 0 }),
  },
  { name: 'moveUp', icon: ArrowUp, adjustBox: (box: BlurBox) => moveBlurBox(box, { x: 0, y: -MOVE_STEP }) },
  {
    name: 'moveDown',
    icon: ArrowDown,
    adjustBox: (box: BlurBox) => moveBlurBox(box, { x: 0, y: MOVE_STEP }),
  },
  {
    name: 'moveRight',
    icon: ArrowRight,
    adjustBox: (box: BlurBox) => moveBlurBox(box, { x: MOVE_STEP, y: 0 }),
  },
  { name: 'shrink', icon: Minimize, adjustBox: (box: BlurBox) => scaleBlurBox(box, 1 / SCALE_STEP) },
  { name: 'enlarge', icon: Maximize, adjustBox: (box: BlurBox) => scaleBlurBox(box, SCALE_STEP) },
] as const;

interface BoxControlsProps {
  selection: BoxSelection;
  onChange(selection: BoxSelection): void;
}

function BoxAdjustments({
  selection: { blurBoxes, selectedIndex },
  onChange,
}: BoxControlsProps): ReactElement {
  const { t } = useTranslation();
  const box = selectedIndex === null ? undefined : blurBoxes[selectedIndex];
  if (selectedIndex === null || box === undefined) {
    return (
      <Text variant="label" tone="secondary" style={styles.hint}>
        {t('photos.editor.hint')}
      </Text>
    );
  }
  return (
    <>
      {ADJUSTMENTS.map(({ name, icon, adjustBox }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`photos.editor.${name}`)}
          onPress={() => onChange(replaceBox(blurBoxes, selectedIndex, adjustBox(box)))}
        />
      ))}
    </>
  );
}

/** Everything that the gestures do, as buttons. */
export function BoxControls({ selection, onChange }: BoxControlsProps): ReactElement {
  const { t } = useTranslation();
  const { blurBoxes, selectedIndex } = selection;
  const chipsRef = useRef<ScrollView>(null);

  function scrollToNewBox(): void {
    if (selectedIndex === blurBoxes.length - 1) chipsRef.current?.scrollToEnd();
  }

  return (
    <>
      <View style={styles.row}>
        <ScrollView
          ref={chipsRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={scrollToNewBox}
        >
          <View style={styles.chips}>
            <Chip
              icon={Plus}
              label={t('photos.editor.addBox')}
              isDisabled={blurBoxes.length >= MAX_BLUR_BOX_COUNT}
              onPress={() => onChange(addBox(selection, CENTRED_BOX))}
            />
            {blurBoxes.map((_, index) => (
              <Chip
                key={index}
                role="radio"
                label={t('photos.editor.box', { number: index + 1 })}
                isSelected={index === selectedIndex}
                onPress={() => onChange({ blurBoxes, selectedIndex: index })}
              />
            ))}
          </View>
        </ScrollView>
        <IconButton
          icon={Trash}
          label={t('photos.editor.removeBox')}
          isDisabled={selectedIndex === null}
          onPress={() =>
            onChange({
              blurBoxes: blurBoxes.filter((_, index) => index !== selectedIndex),
              selectedIndex: null,
            })
          }
        />
      </View>
      <View style={styles.row}>
        <BoxAdjustments selection={selection} onChange={onChange} />
      </View>
    </>
  );
}

const styles = StyleSheet.create(({ spacing, touchTarget }) => ({
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  chips: { flexDirection: 'row', gap: spacing.sm },
  hint: { flex: 1 },
}));
