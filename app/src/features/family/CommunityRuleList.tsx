import type { CommunityRuleId } from '@kinroam/domain/accounts';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/Icon';
import { ListGroup, ListRow } from '../../components/ListRow';

const RULE_ICONS: Record<CommunityRuleId, IconComponent> = {
  childPrivacy: ShieldCheck,
  kindness: Heart,
  noSpam: Ban,
  honesty: Star,
  reporting: Flag,
};
const RULE_IDS = Object.keys(RULE_ICONS) as CommunityRuleId[];

export function CommunityRuleList(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {RULE_IDS.map((id) => (
        <ListRow
          key={id}
          icon={RULE_ICONS[id]}
          title={t(`family.rules.items.${id}.title`)}
          subtitle={t(`family.rules.items.${id}.body`)}
        />
      ))}
    </ListGroup>
  );
}
