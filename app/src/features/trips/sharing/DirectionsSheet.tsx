import {
  DIRECTIONS_MODES,
  listBrowserLinks,
  listDirectionLinks,
  MAX_STOPS_PER_BROWSER_LINK,
  MAX_STOPS_PER_LINK,
  type DirectionLink,
  type DirectionsMode,
} from '@kinroam/domain/google-maps';
import type { PlaceSnapshot } from '@kinroam/domain/places';
import { t } from 'i18next';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { useServices } from '../../../services/services';

interface LinkRowProps {
  link: DirectionLink;
  places: PlaceSnapshot[];
  onPress(): void;
}

function LinkRow({ link: { firstStopNumber, lastStopNumber }, places, onPress }: LinkRowProps): ReactElement {
  const isSingleStop = firstStopNumber === lastStopNumber;
  const numbers = { first: firstStopNumber, last: lastStopNumber };
  const names = {
    first: places[firstStopNumber - 1]?.name ?? '',
    last: places[lastStopNumber - 1]?.name ?? '',
  };
  return (
    <ListRow
      role="link"
      icon={Route}
      title={t(isSingleStop ? 'trips.directions.singleStop' : 'trips.directions.stops', numbers)}
      subtitle={isSingleStop ? names.first : t('trips.directions.route', names)}
      trailing={<Icon icon={ExternalLink} size={18} tone="secondary" />}
      onPress={onPress}
    />
  );
}

interface DirectionsSheetProps {
  /** The day's stops, in order. */
  places: PlaceSnapshot[];
  initialMode: DirectionsMode;
  onClose(): void;
}

export function DirectionsSheet({ places, initialMode, onClose }: DirectionsSheetProps): ReactElement {
  const { links: linkService } = useServices().platform;
  const openUrl = useOpenUrl();
  const [mode, setMode] = useState(initialMode);
  /** The link that is shown in parts, because it would open in a browser. */
  const [splitLink, setSplitLink] = useState<DirectionLink | null>(null);
  const links = splitLink ? listBrowserLinks(places, mode, splitLink) : listDirectionLinks(places, mode);

  async function openLink(link: DirectionLink): Promise<void> {
    const fitsBrowser = listBrowserLinks(places, mode, link).length === 1;
    // Parts are right in the app too, so a failed probe counts as an absent app.
    if (fitsBrowser || (await linkService.isGoogleMapsInstalled().catch(() => false))) openUrl(link.url);
    else setSplitLink(link);
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('places.openInGoogleMaps')}>
      <SegmentedControl<DirectionsMode>
        label={t('trips.directions.travelMode')}
        options={DIRECTIONS_MODES}
        value={mode}
        onChange={setMode}
        getLabel={(option) => t(`trips.directions.modes.${option}`)}
      />
      <ListGroup>
        {links.map((link) => (
          <LinkRow
            key={link.firstStopNumber}
            link={link}
            places={places}
            onPress={() => void openLink(link)}
          />
        ))}
      </ListGroup>
      <Text aria-live="polite" variant="label" tone="secondary">
        {splitLink
          ? t('trips.directions.browserHint', { limit: MAX_STOPS_PER_BROWSER_LINK })
          : t('trips.directions.hint', { limit: MAX_STOPS_PER_LINK })}
      </Text>
      {splitLink && (
        <Button
          variant="secondary"
          label={t('trips.directions.allLinks')}
          onPress={() => setSplitLink(null)}
        />
      )}
    </Sheet>
  );
}
