import type { Category } from '@kinroam/domain/places';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconComponent } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { CATEGORY_COLORS } from '../../theme/tokens';

export const SEARCH_ROW_ICON_SIZE = 40;

interface SearchRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  /** Colours the icon like the category's map pin. */
  category?: Category;
  trailing?: ReactNode;
  onPress(): void;
}

export function SearchRow({ icon, category, trailing = null, ...rowProps }: SearchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={trailing}
      leading={
        <View style={styles.iconFrame(category)}>
          <Icon icon={icon} tone={category ? 'onColor' : 'foreground'} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create(({ colors, radii }) => ({
  iconFrame: (category: Category | undefined) => ({
    width: SEARCH_ROW_ICON_SIZE,
    height: SEARCH_ROW_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: category ? CATEGORY_COLORS[category] : colors.fill,
  }),
}));
