import type { User } from '@kinroam/domain/membership';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/dates';
import { Scene } from '../../illustrations/Scene';
import { useGatedAction } from '../auth/useGatedAction';
import { DisplayNameForm } from '../family/DisplayNameForm';

const PROFILE_AVATAR_SIZE = 56;

export function ProfileHeader({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const editName = useGatedAction('writer', t('profile.editName'), () => setIsEditing(true));
  const displayName = user.displayName ?? '';
  return (
    <Card isPadded={false}>
      <Scene category="park" seed={user.id} style={styles.picture} />
      <View style={styles.identity}>
        <View style={styles.overlap}>
          <View style={styles.avatarRing}>
            <Avatar name={displayName} size={PROFILE_AVATAR_SIZE} />
          </View>
          <IconButton icon={Pencil} label={t('profile.editName')} onPress={editName} />
        </View>
        <Text variant="heading">{displayName}</Text>
        <Text variant="label" tone="secondary">
          {t('profile.memberSince', { date: formatDate(user.createdAt, 'monthAndYear') })}
        </Text>
        {user.role === 'moderator' && (
          <Tag tone="positive" icon={ShieldCheck} label={t('profile.moderator')} />
        )}
      </View>
      <Sheet isOpen={isEditing} onClose={() => setIsEditing(false)} title={t('profile.editName')}>
        <DisplayNameForm submitLabel={t('common.save')} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create(({ colors, radii, spacing }) => ({
  picture: { height: 150 },
  identity: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  // Centred on the picture's lower edge, so that the name has the card's whole width.
  overlap: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -(PROFILE_AVATAR_SIZE / 2 + spacing.xs),
    marginStart: -spacing.xs,
  },
  avatarRing: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.card },
}));
