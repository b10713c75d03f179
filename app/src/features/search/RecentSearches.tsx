import type { Coordinates } from '@kinroam/domain/geo';
import {
  getResultLocation,
  isResultInScope,
  normalizeSearchText,
  type SearchResult,
  type SearchScope,
} from '@kinroam/domain/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showErrorNotice } from '../../components/Notice';
import { Section } from '../../components/SectionHeader';
import { SearchResultList } from './SearchResultList';
import { useRecentSearches } from './useRecentSearches';

interface RecentSearchesProps {
  /** The results whose name contains it are listed first. */
  query: string;
  scope: SearchScope;
  origin: Coordinates | null;
  /** Shown when there are no recent searches in `scope`. */
  fallback: ReactNode;
  onSelect(result: SearchResult): void;
}

function moveMatchesFirst(results: SearchResult[], query: string): SearchResult[] {
  const normalizedQuery = normalizeSearchText(query);
  const matches = results.filter((result) =>
    normalizeSearchText(getResultLocation(result).name).includes(normalizedQuery),
  );
  return [...new Set([...matches, ...results])];
}

export function RecentSearches({ query, scope, origin, fallback, onSelect }: RecentSearchesProps): ReactNode {
  const { t } = useTranslation();
  const { recentResults, isLoaded, clearRecentResults } = useRecentSearches();
  const results = recentResults.filter((result) => isResultInScope(result, scope));
  if (!isLoaded) return null;
  if (results.length === 0) return fallback;

  const clearButton = (
    <Button
      variant="quiet"
      label={t('search.clearRecent')}
      onPress={() => void clearRecentResults().catch(showErrorNotice)}
    />
  );
  return (
    <Section title={t('search.recent')} action={clearButton}>
      <SearchResultList results={moveMatchesFirst(results, query)} origin={origin} onSelect={onSelect} />
    </Section>
  );
}
