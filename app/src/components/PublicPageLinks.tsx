import { getPublicPageUrl, type PublicPageName } from '@kinroam/domain/account-data';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useServices } from '../services/services';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListGroup, ListRow } from './ListRow';
import { useOpenUrl } from './useOpenUrl';

interface PublicPageLinksProps {
  pageNames: readonly PublicPageName[];
  /** Text links in one line, in place of a list. */
  isCompact?: boolean;
}

/** Opens the server's public pages in the browser. */
export function PublicPageLinks({ pageNames, isCompact }: PublicPageLinksProps): ReactElement {
  const { t } = useTranslation();
  const { functionsBaseUrl } = useServices().config;
  const openUrl = useOpenUrl();
  const links = pageNames.map((name) => ({
    label: t(`account.pages.${name}`),
    openPage: () => openUrl(getPublicPageUrl(functionsBaseUrl, name)),
  }));

  if (isCompact) {
    return (
      <View style={styles.line}>
        {links.map(({ label, openPage }) => (
          <Button key={label} variant="quiet" label={label} onPress={openPage} />
        ))}
      </View>
    );
  }
  return (
    <ListGroup>
      {links.map(({ label, openPage }) => (
        <ListRow
          key={label}
          role="link"
          title={label}
          trailing={<Icon icon={ExternalLink} size={18} tone="secondary" />}
          onPress={openPage}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
}));
