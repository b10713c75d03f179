import {
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabName = 'Map' | 'ForYou' | 'Trips' | 'Community' | 'Profile';
export type TabParams = Record<TabName, undefined>;

/** The params of every stack screen. Each feature adds its own by module augmentation, in its `screens.ts`. */
export interface StackRoutes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PlaceDetail: { placeId: string };
  Post: { postId: string };
  ChatThread: { conversationId: string };
}

export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] };
export type AppNavigation = NativeStackNavigationProp<StackParams>;

export interface ScreenDefinition {
  name: keyof StackRoutes;
  component: ComponentType;
  /** The deep link after `kinroam://`, such as `places/:placeId`. Params from a link are untrusted strings. */
  path?: string;
  options?: NativeStackNavigationOptions;
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends keyof StackRoutes>(): StackParams[Name] {
  return useRoute<RouteProp<StackParams, Name>>().params as StackParams[Name];
}
