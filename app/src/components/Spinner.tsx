import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { Tone } from '../theme/tokens';

export function Spinner({ tone = 'secondary' }: { tone?: Tone }): ReactElement {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label={t('common.loading')} color={theme.colors[tone]} />;
}
