import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { IconAvatar } from '../../components/IconAvatar';

export function GroupAvatar({ size }: { size?: number }): ReactElement {
  return <IconAvatar icon={Users} size={size} />;
}
