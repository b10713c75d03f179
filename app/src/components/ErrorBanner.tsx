import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { Banner } from './Banner';

/** Tells why a form was not saved. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  return error && <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(error)} />;
}
