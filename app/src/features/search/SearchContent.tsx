import type { Coordinates } from '@kinroam/domain/geo';
import type { SearchResult, SearchScope } from '@kinroam/domain/search';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { RecentSearches } from './RecentSearches';
import { SearchResultList } from './SearchResultList';
import { SearchSkeleton } from './SearchSkeleton';
import type { SearchState } from './useSearchResults';

interface SearchContentProps {
  state: SearchState;
  query: string;
  scope: SearchScope;
  origin: Coordinates | null;
  extraRows: ReactNode;
  onSelect(result: SearchResult): void;
}

export function SearchContent(props: SearchContentProps): ReactElement {
  const { state, query, scope, origin, extraRows, onSelect } = props;
  const { t } = useTranslation();

  if (state.status === 'loading') return <SearchSkeleton />;
  if (state.status === 'loaded') {
    return <SearchResultList results={state.results} origin={origin} onSelect={onSelect} />;
  }
  if (state.status === 'empty') {
    return (
      <EmptyState title={t('search.noResults.title', { query })} message={t('search.noResults.message')} />
    );
  }

  const fallback =
    state.status === 'idle' ? (
      <EmptyState
        scene="beach"
        title={t(`search.intro.${scope}.title`)}
        message={t(`search.intro.${scope}.message`)}
      />
    ) : (
      <EmptyState scene="rain" title={t('search.noRecent.title')} message={t('search.noRecent.message')} />
    );
  return (
    <>
      {state.status === 'offline' && <Banner icon={CloudOff} message={t('search.offline')} />}
      {state.status === 'failed' && (
        <Banner
          message={getErrorMessage(state.error)}
          action={{ label: t('common.retry'), onPress: state.retry }}
        />
      )}
      {extraRows ? <View>{extraRows}</View> : null}
      <RecentSearches
        query={query}
        scope={scope}
        origin={origin}
        fallback={extraRows ? null : fallback}
        onSelect={onSelect}
      />
    </>
  );
}
