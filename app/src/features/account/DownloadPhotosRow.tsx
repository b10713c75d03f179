import { exportPhotosContract } from '@kinroam/domain/account-data';
import { MINUTE_MS } from '@kinroam/domain/time';
import { useMutation } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { useServices } from '../../services/services';

/** A part can be 28 MB. */
const PART_TIMEOUT_MS = 3 * MINUTE_MS;
const NO_PROGRESS = { sharedCount: 0, partCount: 0 };

/** Each press shares the next part of the archive, and the first again after the last. */
export function DownloadPhotosRow(): ReactElement {
  const { t } = useTranslation();
  const { callFunction, platform } = useServices();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const { mutate, isPending } = useMutation({
    async mutationFn(partIndex: number) {
      const options = { timeoutMs: PART_TIMEOUT_MS };
      const { partCount, zipBase64 } = await callFunction(exportPhotosContract, { partIndex }, options);
      const sharedCount = partIndex + 1;
      if (zipBase64 === null) {
        showNotice({ message: t('account.photos.empty') });
      } else {
        const fileName = `Kinroam-my-photos-${sharedCount}-of-${partCount}.zip`;
        await platform.sharing.shareFile({
          fileName,
          mimeType: 'application/zip',
          content: zipBase64,
          encoding: 'base64',
        });
      }
      setProgress(sharedCount < partCount ? { sharedCount, partCount } : NO_PROGRESS);
    },
    onError: showErrorNotice,
  });

  const description =
    progress === NO_PROGRESS ? t('account.photos.description') : t('account.photos.progress', progress);
  return (
    <ListRow
      icon={Images}
      title={t('account.photos.title')}
      subtitle={isPending ? t('account.download.preparing') : description}
      trailing={isPending ? <Spinner /> : null}
      isDisabled={isPending}
      onPress={() => mutate(progress.sharedCount)}
    />
  );
}
