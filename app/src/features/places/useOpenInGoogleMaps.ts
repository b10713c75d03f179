import { createPlaceUrl, type LinkablePlace } from '@kinroam/domain/google-maps';
import { useOpenUrl } from '../../components/useOpenUrl';

export function useOpenInGoogleMaps(): (place: LinkablePlace) => void {
  const openUrl = useOpenUrl();
  return (place) => openUrl(createPlaceUrl(place));
}
