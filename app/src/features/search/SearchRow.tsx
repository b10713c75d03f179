import type { Category } from '@kinroam/domain/places';
import type { ReactElement, ReactNode } from 'react';
import type { IconComponent } from '../../components/Icon';
import { IconAvatar } from '../../components/IconAvatar';
import { ListRow } from '../../components/ListRow';
import { useIsLargeText } from '../../components/useIsLargeText';
import { CATEGORY_COLORS } from '../../theme/tokens';

interface SearchRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  /** Colours the icon like the category's map pin. */
  category?: Category;
  action?: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
}

export function SearchRow({ icon, category, trailing = null, ...rowProps }: SearchRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      {...rowProps}
      trailing={trailing}
      leading={!isLargeText && <IconAvatar icon={icon} color={category && CATEGORY_COLORS[category]} />}
    />
  );
}
