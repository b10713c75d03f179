import type { CategorySelection } from '@kinroam/domain/suggestions';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Screen } from '../../../components/Screen';
import { useDevicePosition } from '../../../services/useDevicePosition';
import { DestinationPicker, DestinationPrompt } from './DestinationChoice';
import { SuggestionControls } from './SuggestionControls';
import { SuggestionList, SuggestionSkeleton } from './SuggestionList';
import { getListName } from './useSuggestions';
import { useSuggestionSettings } from './useSuggestionSettings';

export function MemberSuggestions(): ReactElement {
  const { t } = useTranslation();
  const { mode, destination, isLoaded, updateSettings } = useSuggestionSettings();
  const isFocused = useIsFocused();
  const { position, isLocating } = useDevicePosition({ isWatching: isFocused && destination === null });
  const [selection, setSelection] = useState<CategorySelection>('outings');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const origin = isLoaded ? (destination ?? position) : null;
  const query = origin && { origin, mode, destination, selection };
  const needsDestination = isLoaded && !isLocating && origin === null;
  const openPicker = (): void => setIsPickerVisible(true);

  function getEmptyAction(): { label: string; onPress(): void } {
    if (mode === 'weekend') {
      return { label: t('suggestions.empty.widen'), onPress: () => updateSettings({ mode: 'holiday' }) };
    }
    if (selection !== 'all')
      return { label: t('suggestions.empty.showAll'), onPress: () => setSelection('all') };
    return { label: t('suggestions.origin.choose'), onPress: openPicker };
  }

  return (
    <>
      <Screen isTab title={t('common.tabs.ForYou')} isScrollable={needsDestination}>
        {needsDestination ? (
          <DestinationPrompt onSearch={openPicker} />
        ) : (
          <>
            <SuggestionControls
              position={position}
              selection={selection}
              onSelectionChange={setSelection}
              onChooseDestination={openPicker}
            />
            {query ? (
              <SuggestionList key={getListName(query)} query={query} emptyAction={getEmptyAction()} />
            ) : (
              <View style={styles.skeleton}>
                <SuggestionSkeleton />
              </View>
            )}
          </>
        )}
      </Screen>
      <DestinationPicker
        isVisible={isPickerVisible}
        origin={origin}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
}));
