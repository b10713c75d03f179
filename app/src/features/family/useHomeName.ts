import type { HomeArea } from '@kinroam/domain/family';
import { useTranslation } from 'react-i18next';
import { useNearestCity } from '../search/useNearestCity';

export function useHomeName(home: HomeArea | null): string {
  const { t } = useTranslation();
  const nearestCity = useNearestCity(home?.name === null ? home : null);
  if (home === null) return t('family.home.none');
  return (
    home.name ?? (nearestCity ? t('family.home.near', { city: nearestCity.name }) : t('family.home.unnamed'))
  );
}
