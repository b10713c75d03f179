import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorNotice } from '../../components/Notice';
import { Section } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { APPEARANCES, useAppearance } from '../../theme/appearance';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useAppearance();
  return (
    <Section title={t('profile.sections.appearance')}>
      <SegmentedControl
        label={t('profile.sections.appearance')}
        options={APPEARANCES}
        value={value}
        onChange={(appearance) => void setValue(appearance).catch(showErrorNotice)}
        getLabel={(appearance) => t(`common.appearance.${appearance}`)}
      />
    </Section>
  );
}
