import { createIcsFile } from '@kinroam/domain/exports';
import type { Trip } from '@kinroam/domain/trips';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { createTripKmlFile, formatTripText } from './tripExports';
import { useSharing } from './useSharing';

export function ShareTripSheet({ trip, onClose }: { trip: Trip; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { shareText, shareFile } = useSharing();
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t('trips.share.title')}
      actions={[
        {
          icon: MessageSquare,
          label: t('trips.share.text'),
          description: t('trips.share.textDescription'),
          onPress: () => shareText(formatTripText(trip)),
        },
        {
          icon: CalendarPlus,
          label: t('trips.share.calendar'),
          description: t('trips.share.calendarDescription'),
          onPress: () => shareFile(createIcsFile(trip, Date.now())),
        },
        {
          icon: MapIcon,
          label: t('trips.share.map'),
          description: t('trips.share.mapDescription'),
          onPress: () => shareFile(createTripKmlFile(trip)),
        },
      ]}
    />
  );
}
