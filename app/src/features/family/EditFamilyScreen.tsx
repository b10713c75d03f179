import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { ChildrenEditor } from './ChildrenEditor';
import { HomeAreaEditor } from './HomeAreaEditor';
import { PrivacyNote } from './PrivacyNote';

export function EditFamilyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('family.title')}>
      <OfflineBanner />
      <PrivacyNote message={t('family.privacy')} />
      <Section title={t('family.children.title')}>
        <ChildrenEditor />
      </Section>
      <Section title={t('family.home.title')}>
        <HomeAreaEditor />
      </Section>
    </Screen>
  );
}
