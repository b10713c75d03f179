import type { Category } from '@kinroam/domain/places';
import type { ReactElement, ReactNode } from 'react';
import type { IconComponent } from '../../components/Icon';
import { IconAvatar } from '../../components/IconAvatar';
import { ListRow } from '../../components/ListRow';
import { CATEGORY_COLORS } from '../../theme/tokens';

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
      leading={<IconAvatar icon={icon} color={category && CATEGORY_COLORS[category]} />}
    />
  );
}
