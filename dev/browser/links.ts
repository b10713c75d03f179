import type { LinkService } from '@kinroam/app/src/services/platform/links';

/** Set this `localStorage` item to any value to act as a phone without the Google Maps app. */
const GOOGLE_MAPS_ABSENT_KEY = 'dev:googleMapsAbsent';

export const browserLinkService: LinkService = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    window.alert('On a phone this opens Settings. Here, use the site settings of the browser.');
  },
  isGoogleMapsInstalled: async () => localStorage.getItem(GOOGLE_MAPS_ABSENT_KEY) === null,
};
