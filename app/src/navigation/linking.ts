import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { StackParams } from './routes';
import { STACK_SCREENS } from './stackScreens';

const stackPaths = STACK_SCREENS.flatMap(({ name, path }) => (path === undefined ? [] : [[name, path]]));

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['kinroam://'],
  // The default drops the link when the system takes over 150 ms to answer, as it can during a cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // A screen that a link opens has the tabs beneath it, so that Back leads into the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Map: '', ForYou: 'for-you', Trips: 'trips', Community: 'community', Profile: 'profile' },
      },
      ...Object.fromEntries(stackPaths),
    },
  },
};
