import type { CaseSummary } from '@kinroam/domain/moderation';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { PlaceCover } from '../places/PlaceCover';

const PICTURE_SIZE = 40;

export function getAuthorName({ author }: Pick<CaseSummary, 'author'>): string {
  return author?.displayName || t('safety.formerMember');
}

/** Names the place when the target is one, and otherwise the author. */
export function Byline({ summary, detail }: { summary: CaseSummary; detail: string }): ReactElement {
  const place = summary.target.type === 'place' ? summary.snapshot.place : null;
  const name = place?.name ?? getAuthorName(summary);
  return (
    <View style={styles.byline}>
      {place ? <PlaceCover place={place} style={styles.cover} /> : <Avatar name={name} size={PICTURE_SIZE} />}
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="label" tone="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing, radii }) => ({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radii.thumbnail },
  text: { flex: 1 },
}));
