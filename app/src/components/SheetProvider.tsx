import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';

const useOpenSheetCount = create<number>(() => 0);

export function useIsSheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useSheetModality(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const isSheetOpen = useIsSheetOpen();
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.screens}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1, zIndex: 0 } });
