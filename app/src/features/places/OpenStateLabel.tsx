import type { OpenState } from '@kinroam/domain/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { formatLocalTime } from '../../format/dates';

/** Renders nothing when the hours are unknown. */
export function OpenStateLabel({ openState: { status, changesAt } }: { openState: OpenState }): ReactNode {
  const { t } = useTranslation();
  if (status === 'unknown') return null;
  return (
    <Text variant="label" tone={status === 'closed' ? 'caution' : 'positive'}>
      {status === 'daylight' || changesAt === null
        ? t(`places.openState.${status}`)
        : t(`places.openState.${status}Until`, { time: formatLocalTime(changesAt) })}
    </Text>
  );
}
