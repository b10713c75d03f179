import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PublicPageLinks } from '../../components/PublicPageLinks';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CommunityRuleList } from './CommunityRuleList';

export function CommunityRulesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('family.setup.rules.title')}>
      <Text tone="secondary">{t('family.setup.rules.message')}</Text>
      <CommunityRuleList />
      <PublicPageLinks pageNames={['child-safety', 'privacy', 'contact']} />
    </Screen>
  );
}
