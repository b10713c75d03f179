import type { TopicGroupId } from '@kinroam/domain/community';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Car from 'lucide-react-native/icons/car';
import Ear from 'lucide-react-native/icons/ear';
import Headphones from 'lucide-react-native/icons/headphones';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plane from 'lucide-react-native/icons/plane';
import Sun from 'lucide-react-native/icons/sun';
import Umbrella from 'lucide-react-native/icons/umbrella';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconComponent } from '../../../components/Icon';
import { CATEGORY_COLORS } from '../../../theme/tokens';

export const TOPIC_GROUP_APPEARANCES: Record<TopicGroupId, { icon: IconComponent; color: string }> = {
  days_out: { icon: Sun, color: CATEGORY_COLORS.playground },
  rainy_days: { icon: Umbrella, color: CATEGORY_COLORS.swimming },
  sensory_needs: { icon: Ear, color: CATEGORY_COLORS.library },
  flying: { icon: Plane, color: CATEGORY_COLORS.museum },
  road_trips: { icon: Car, color: CATEGORY_COLORS.zoo },
  babies: { icon: Baby, color: CATEGORY_COLORS.theme_park },
  teens: { icon: Headphones, color: CATEGORY_COLORS.indoor_play },
  accessibility: { icon: Accessibility, color: CATEGORY_COLORS.aquarium },
  allergies: { icon: WheatOff, color: CATEGORY_COLORS.restaurant },
  budget: { icon: PiggyBank, color: CATEGORY_COLORS.park },
};

export function TopicGroupIcon({ groupId }: { groupId: TopicGroupId }): ReactElement {
  const { icon, color } = TOPIC_GROUP_APPEARANCES[groupId];
  return (
    <View style={styles.tile(color)}>
      <Icon icon={icon} size={22} tone="onColor" />
    </View>
  );
}

const styles = StyleSheet.create(({ radii, touchTarget }) => ({
  tile: (backgroundColor: string) => ({
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor,
  }),
}));
