import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { SheetProvider } from '../components/SheetProvider';
import { StandingNotice } from '../features/moderation/StandingNotice';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { linking } from './linking';
import type { StackParams } from './routes';
import { STACK_SCREENS } from './stackScreens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

// From iOS 26 a swipe anywhere goes back by default, which competes with panning a map. The edge swipe remains.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer linking={linking} theme={useNavigationTheme()} onReady={hideSplashScreen}>
      <SheetProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={Tabs} options={{ title: 'Kinroam' }} />
          {STACK_SCREENS.map(({ name, component, options }) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </Stack.Navigator>
        <StandingNotice />
      </SheetProvider>
    </NavigationContainer>
  );
}
