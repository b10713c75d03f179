import { Linking, Platform } from 'react-native';

export interface LinkService {
  /** Opens the app that handles `url`, or the browser. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  isGoogleMapsInstalled(): Promise<boolean>;
}

/** Each scheme is declared in the app config; the system answers false for an undeclared one. */
const GOOGLE_MAPS_PROBE_URL = Platform.OS === 'ios' ? 'comgooglemaps://' : 'google.navigation:q=0,0';

export const linkService: LinkService = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  isGoogleMapsInstalled: () => Linking.canOpenURL(GOOGLE_MAPS_PROBE_URL),
};
