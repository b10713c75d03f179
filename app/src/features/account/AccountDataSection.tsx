import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/routes';
import { DownloadDataRow } from './DownloadDataRow';
import { DownloadPhotosRow } from './DownloadPhotosRow';

export function AccountDataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('account.sectionTitle')}>
      <ListGroup>
        <DownloadDataRow />
        <DownloadPhotosRow />
        <ListRow
          isDestructive
          icon={Trash2}
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Section>
  );
}
