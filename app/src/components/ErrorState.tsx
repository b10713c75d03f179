import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  title?: string;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, title, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      scene="rain"
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
