import type { Coordinates } from '@kinroam/domain/geo';
import { MAX_SEARCH_QUERY_LENGTH, type SearchResult, type SearchScope } from '@kinroam/domain/search';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View, type TextInput } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '../../components/IconButton';
import { showErrorNotice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { TextField } from '../../components/TextField';
import { SearchContent } from './SearchContent';
import { useRecentSearches } from './useRecentSearches';
import { useSearchResults } from './useSearchResults';

export interface SearchViewProps {
  scope: SearchScope;
  /** Results near it rank higher and show their distance. */
  origin: Coordinates | null;
  /** Also the label of the field. The default depends on `scope`. */
  placeholder?: string;
  /** Shown above the recent searches, also when offline or after a failure. */
  extraRows?: ReactNode;
  inputRef?: Ref<TextInput>;
  onSelect(result: SearchResult): void;
}

/** A search field above its results. It fills its parent and scrolls by itself. */
export function SearchView(props: SearchViewProps): ReactElement {
  const { t } = useTranslation();
  const {
    scope,
    origin,
    placeholder = t(`search.placeholder.${scope}`),
    extraRows,
    inputRef,
    onSelect,
  } = props;
  const [text, setText] = useState('');
  const query = text.trim();
  const state = useSearchResults(query, scope, origin);
  const { addRecentResult } = useRecentSearches();

  function selectResult(result: SearchResult): void {
    Keyboard.dismiss();
    addRecentResult(result).catch(showErrorNotice);
    onSelect(result);
  }

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          label={placeholder}
          isLabelHidden
          placeholder={placeholder}
          icon={Search}
          value={text}
          onChangeText={setText}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            <>
              {state.status === 'loaded' && state.isUpdating && <Spinner />}
              {text !== '' && (
                <IconButton
                  variant="plain"
                  icon={X}
                  label={t('search.clearText')}
                  onPress={() => setText('')}
                />
              )}
            </>
          }
        />
      </View>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        <SearchContent
          state={state}
          query={query}
          scope={scope}
          origin={origin}
          extraRows={extraRows}
          onSelect={selectResult}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  container: { flex: 1 },
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
}));
