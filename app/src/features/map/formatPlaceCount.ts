import { t } from 'i18next';
import { formatNumber } from '../../format/numbers';

export function formatPlaceCount(count: number): string {
  return t('map.placeCount', { count, number: formatNumber(count) });
}
