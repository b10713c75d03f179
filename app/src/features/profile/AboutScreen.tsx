import { PUBLIC_PAGE_NAMES } from '@kinroam/domain/account-data';
import Constants from 'expo-constants';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { PublicPageLinks } from '../../components/PublicPageLinks';
import { ScenePicture } from '../../components/ScenePicture';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../components/useOpenUrl';

const CREDITS = [
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'geoNames', url: 'https://www.geonames.org/about.html' },
  { name: 'wikidata', url: 'https://www.wikidata.org/wiki/Wikidata:Licensing' },
  { name: 'mapbox', url: 'https://www.mapbox.com/about/maps' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Screen title={t('profile.about.title')}>
      <ScenePicture scene="welcome" />
      <View>
        <Text variant="largeTitle">{t('auth.welcome.name')}</Text>
        <Text variant="label" tone="secondary">
          {t('profile.about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </View>
      <Text tone="secondary">{t('profile.about.accuracy')}</Text>
      <Section title={t('profile.about.pagesTitle')}>
        <PublicPageLinks pageNames={PUBLIC_PAGE_NAMES} />
      </Section>
      <Section title={t('profile.about.creditsTitle')}>
        <ListGroup>
          {CREDITS.map(({ name, url }) => (
            <ListRow
              key={name}
              role="link"
              title={t(`profile.about.credits.${name}.title`)}
              subtitle={t(`profile.about.credits.${name}.detail`)}
              trailing={<Icon icon={ExternalLink} size={18} tone="secondary" />}
              onPress={() => openUrl(url)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
