import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';

const GROUPS = [
  {
    titleKey: 'removedTitle',
    items: [
      { key: 'removed.profile', icon: User },
      { key: 'removed.plans', icon: Route },
      { key: 'removed.community', icon: MessagesSquare },
    ],
  },
  {
    titleKey: 'keptTitle',
    items: [
      { key: 'kept.reviews', icon: Star },
      { key: 'kept.places', icon: MapPin },
      { key: 'kept.reports', icon: Flag },
    ],
  },
] as const;

export function DeletionSummary(): ReactElement[] {
  const { t } = useTranslation();
  return GROUPS.map(({ titleKey, items }) => (
    <Section key={titleKey} title={t(`account.deletion.${titleKey}`)}>
      <ListGroup>
        {items.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`account.deletion.${key}.title`)}
            subtitle={t(`account.deletion.${key}.body`)}
          />
        ))}
      </ListGroup>
    </Section>
  ));
}
