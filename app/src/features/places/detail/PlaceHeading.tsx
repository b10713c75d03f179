import type { OpenState, PlaceDetail, PlaceSnapshot } from '@kinroam/domain/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../../../components/Text';
import { CategoryLabel } from '../CategoryLabel';
import { OpenStateLabel } from '../OpenStateLabel';

/** A longer name takes the smaller type size. */
const MAX_LARGE_NAME_LENGTH = 20;

interface PlaceHeadingProps {
  place: PlaceSnapshot & Partial<Pick<PlaceDetail, 'address'>>;
  openState?: OpenState;
}

export function PlaceHeading({ place, openState }: PlaceHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { name, category, amenities, address = '', locality } = place;
  const fullAddress = address.includes(locality) ? address : [address, locality].filter(Boolean).join(', ');
  return (
    <View style={styles.heading}>
      <CategoryLabel
        category={category}
        detail={amenities.includes('free_entry') ? t('places.free') : undefined}
      />
      <Text role="heading" variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'largeTitle'}>
        {name}
      </Text>
      {fullAddress ? (
        <Text variant="label" tone="secondary" selectable>
          {fullAddress}
        </Text>
      ) : null}
      {openState && <OpenStateLabel openState={openState} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ heading: { gap: theme.spacing.xs } }));
