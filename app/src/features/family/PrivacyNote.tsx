import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';

export function PrivacyNote({ message }: { message: string }): ReactElement {
  return <Banner tone="positive" icon={Lock} message={message} />;
}
