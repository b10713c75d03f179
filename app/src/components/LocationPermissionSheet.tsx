import type { Coordinates } from '@kinroam/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services';
import { useDevicePosition } from '../services/useDevicePosition';
import { Button } from './Button';
import { showErrorNotice, showNotice } from './Notice';
import { ScenePicture } from './ScenePicture';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface LocationPermissionSheetProps {
  isOpen: boolean;
  onClose(): void;
  onPosition?(position: Coordinates): void;
}

/** Explains the system prompt before it appears. After a denial it leads to Settings. */
export function LocationPermissionSheet({
  isOpen,
  onClose,
  onPosition,
}: LocationPermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { links, location } = useServices().platform;
  const { permission, requestPosition } = useDevicePosition();
  const isDenied = permission === 'denied';

  async function locateDevice(): Promise<void> {
    const position = await requestPosition();
    if (position) onPosition?.(position);
    else if ((await location.getPermission()) === 'granted') {
      showNotice({ type: 'error', message: t('common.location.unavailable') });
    }
  }

  async function handleContinue(): Promise<void> {
    onClose();
    await (isDenied ? links.openSettings() : locateDevice());
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(isDenied ? 'common.location.deniedTitle' : 'common.location.title')}
    >
      <ScenePicture scene="park" />
      <Text tone="secondary">
        {t(isDenied ? 'common.location.deniedMessage' : 'common.location.message')}
      </Text>
      <Button
        label={t(isDenied ? 'common.openSettings' : 'common.location.continue')}
        onPress={() => void handleContinue().catch(showErrorNotice)}
      />
    </Sheet>
  );
}
