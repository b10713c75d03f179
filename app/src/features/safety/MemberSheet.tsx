import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useSafetyActions } from './useSafetyActions';
import type { MemberIdentity } from './useSetBlock';

interface MemberSheetProps {
  /** Somebody other than the user. */
  member: MemberIdentity;
  /** Listed before Report and Block. */
  messageAction?: SheetAction;
  isOpen: boolean;
  onClose(): void;
}

/** The member card: all that one member sees of another. */
export function MemberSheet({ member, messageAction, ...sheetProps }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const safetyActions = useSafetyActions({ type: 'user', id: member.id, parentId: null }, member);
  const actions = messageAction ? [messageAction, ...safetyActions] : safetyActions;
  return (
    <ActionSheet {...sheetProps} title={member.displayName} actions={actions}>
      <View style={styles.summary}>
        {!isLargeText && <Avatar name={member.displayName} size={64} />}
        <Text variant="label" tone="secondary" style={styles.note}>
          {t('safety.memberPrivacy')}
        </Text>
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  note: { flex: 1 },
}));
