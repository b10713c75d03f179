import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { BottomBar } from './BottomBar';
import type { TabName } from './routes';

/** Mounts a tab when it is first shown and keeps it mounted, because each new map is a billed Mapbox load. */
function TabScene({ isActive, children }: { isActive: boolean; children: ReactNode }): ReactNode {
  const [hasBeenActive, setHasBeenActive] = useState(isActive);
  if (isActive && !hasBeenActive) setHasBeenActive(true);
  if (!hasBeenActive) return null;
  return (
    <View style={styles.scene(isActive)} aria-hidden={!isActive}>
      {children}
    </View>
  );
}

interface TabNavigatorProps {
  badgeCounts: Partial<Record<TabName, number>>;
  children: ReactNode;
}

function TabNavigator({ badgeCounts, children }: TabNavigatorProps): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
    backBehavior: 'firstRoute',
  });
  const tabNames = state.routeNames as TabName[];

  return (
    <NavigationContent>
      <View style={styles.scenes}>
        {state.routes.map((route, index) => (
          <TabScene key={route.key} isActive={index === state.index}>
            {descriptors[route.key]?.render()}
          </TabScene>
        ))}
      </View>
      <BottomBar
        tabNames={tabNames}
        badgeCounts={badgeCounts}
        activeIndex={state.index}
        onSelect={(name) => navigation.dispatch(TabActions.jumpTo(name))}
      />
    </NavigationContent>
  );
}

interface TabComponents {
  Navigator: typeof TabNavigator;
  Screen: ComponentType<{ name: TabName; component: ComponentType }>;
}

export const Tab: TabComponents = createNavigatorFactory(TabNavigator)();

const styles = StyleSheet.create({
  scenes: { flex: 1 },
  // An inactive scene keeps its layout, so that the map and the lists keep their size and position.
  scene: (isActive: boolean) => ({
    position: 'absolute',
    inset: 0,
    zIndex: isActive ? 1 : 0,
    opacity: isActive ? 1 : 0,
    pointerEvents: isActive ? 'auto' : 'none',
  }),
});
