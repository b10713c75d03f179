import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton({ onPress }: { onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onPress ?? navigation.goBack} />;
}
