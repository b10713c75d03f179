import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useGatedAction } from '../auth/useGatedAction';

/** Returns the handler that opens the review form, or explains why the user cannot post. */
export function useWriteReviewAction(placeId: string): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useGatedAction(
    'poster',
    t('reviews.signInToReview'),
    () => navigation.navigate('WriteReview', { placeId }),
    placeId,
  );
}
