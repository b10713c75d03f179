import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';

export function OwnReviewsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={MessageSquareText}
      title={t('reviews.own.title')}
      subtitle={t('reviews.own.subtitle')}
      onPress={() => navigation.navigate('OwnReviews')}
    />
  );
}
