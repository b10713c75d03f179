import type { CaseDetail } from '@kinroam/domain/moderation';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../../components/Card';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { RouteMap } from '../../map/RouteMap';
import { CategoryLabel } from '../../places/CategoryLabel';
import { useOpenInGoogleMaps } from '../../places/useOpenInGoogleMaps';

const MAP_HEIGHT = 200;

/** The place as it is now, on a map, because a proposal must not be somebody's home. */
export function PlaceEvidence({ detail }: { detail: CaseDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openInGoogleMaps = useOpenInGoogleMaps();
  const { author, revision } = detail;
  const { place, address } = detail.current?.snapshot ?? detail.snapshot;
  if (place === null) return null;
  const { id: placeId, name, category } = place;

  return (
    <>
      <Card isPadded={false}>
        <View style={styles.map}>
          <RouteMap stops={[place]} />
        </View>
        <View style={styles.text}>
          <CategoryLabel category={category} detail={place.locality} />
          <Text variant="heading">{name}</Text>
          {address !== '' && <Text variant="label">{address}</Text>}
          {author && (
            <Text variant="label" tone="secondary">
              {t('moderation.addedBy', { displayName: author.displayName })}
            </Text>
          )}
        </View>
      </Card>
      <ListGroup>
        <ListRow
          icon={MapPin}
          title={t('moderation.case.checkOnMap')}
          onPress={() => openInGoogleMaps(place)}
        />
        <ListRow
          icon={Pencil}
          title={t('moderation.case.correct')}
          onPress={() => navigation.navigate('CorrectPlace', { placeId, revision, name, category, address })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  map: { height: MAP_HEIGHT },
  text: { gap: spacing.xs, padding: spacing.lg },
}));
