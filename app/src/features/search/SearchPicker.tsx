import { useRef, type ReactElement } from 'react';
import { Modal, type TextInput } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Screen } from '../../components/Screen';
import { SearchView, type SearchViewProps } from './SearchView';

interface SearchPickerProps extends Omit<SearchViewProps, 'inputRef'> {
  isVisible: boolean;
  title: string;
  /** Called for Back. After `onSelect`, the caller decides whether the picker closes. */
  onClose(): void;
}

export function SearchPicker({ isVisible, title, onClose, ...viewProps }: SearchPickerProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      // On Android, `autoFocus` runs before the modal's window exists and opens no keyboard.
      onShow={() => inputRef.current?.focus()}
    >
      <Screen title={title} onBack={onClose} isScrollable={false}>
        <SearchView {...viewProps} inputRef={inputRef} />
      </Screen>
    </Modal>
  );
}
