import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/routes';
import { useGatedAction } from '../auth/useGatedAction';
import { ChildRow } from './ChildRow';
import { FamilySkeleton } from './FamilySkeleton';
import { useFamily } from './useFamily';
import { useHomeName } from './useHomeName';

export function FamilySummary(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { family, isLoading } = useFamily();
  const homeName = useHomeName(family?.home ?? null);
  const editFamily = useGatedAction('writer', t('family.title'), () => navigation.navigate('EditFamily'));
  if (isLoading) return <FamilySkeleton />;

  return (
    <Section
      title={t('family.title')}
      action={
        <Button variant="quiet" label={t('common.edit')} aria-label={t('family.edit')} onPress={editFamily} />
      }
    >
      <ListGroup>
        {family?.children.map((child, index) => (
          <ChildRow key={index} child={child} />
        ))}
        <ListRow icon={House} title={homeName} />
      </ListGroup>
    </Section>
  );
}
