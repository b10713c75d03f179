import MapIcon from 'lucide-react-native/icons/map';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '../components/Badge';
import { Icon, type IconComponent } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { TabName } from './routes';

const TAB_ICONS: Record<TabName, IconComponent> = {
  Map: MapIcon,
  ForYou: Sparkles,
  Trips: Route,
  Community: MessagesSquare,
  Profile: UserRound,
};

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  badgeCount?: number;
  onPress(): void;
}

function TabButton({ name, isActive, badgeCount = 0, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const tone = isActive ? 'foreground' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? t('common.labelWithCount', { label, count: badgeCount }) : label}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.indicator(isActive)}>
        <Icon icon={TAB_ICONS[name]} size={22} tone={tone} />
        {badgeCount > 0 && <Badge count={badgeCount} style={styles.badge} />}
      </View>
      <Text
        variant={isActive ? 'captionStrong' : 'caption'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface BottomBarProps {
  tabNames: TabName[];
  activeIndex: number;
  badgeCounts?: Partial<Record<TabName, number>>;
  onSelect(name: TabName): void;
}

export function BottomBar({ tabNames, activeIndex, badgeCounts, onSelect }: BottomBarProps): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {tabNames.map((name, index) => (
        <TabButton
          key={name}
          name={name}
          isActive={index === activeIndex}
          badgeCount={badgeCounts?.[name]}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create(({ colors, spacing }, runtime) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingBottom: runtime.insets.bottom,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: (isActive: boolean) => ({
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: isActive ? colors.fill : colors.card,
  }),
  badge: { position: 'absolute', top: -4, right: 0 },
}));
