import {
  createAccountExportFile,
  exportAccountDataContract,
  type ExportPage,
} from '@kinroam/domain/account-data';
import { MINUTE_MS } from '@kinroam/domain/time';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { showErrorNotice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import type { FunctionCaller } from '../../services/callFunction';
import { useServices } from '../../services/services';

async function fetchExportPages(callFunction: FunctionCaller): Promise<ExportPage[]> {
  const pages: ExportPage[] = [];
  let cursor: ExportPage['nextCursor'] = null;
  do {
    const page: ExportPage = await callFunction(
      exportAccountDataContract,
      { cursor },
      { timeoutMs: MINUTE_MS },
    );
    pages.push(page);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return pages;
}

export function DownloadDataRow(): ReactElement {
  const { t } = useTranslation();
  const { callFunction, platform } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const pages = await fetchExportPages(callFunction);
      await platform.sharing.shareFile(createAccountExportFile(pages, Date.now()));
    },
    onError: showErrorNotice,
  });
  return (
    <ListRow
      icon={Download}
      title={t('account.download.title')}
      subtitle={t(isPending ? 'account.download.preparing' : 'account.download.description')}
      trailing={isPending ? <Spinner /> : null}
      isDisabled={isPending}
      onPress={() => mutate()}
    />
  );
}
