import { TOPIC_GROUP_IDS, type TopicGroupId } from '@kinroam/domain/community';
import type { SearchResult } from '@kinroam/domain/search';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import type { IconComponent } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useFamily } from '../../family/useFamily';
import { SearchPicker } from '../../search/SearchPicker';
import { TOPIC_GROUP_APPEARANCES } from '../groups/TopicGroupIcon';
import type { PostFormControl } from './usePostDraft';

interface PostFieldProps {
  control: PostFormControl;
  isDisabled: boolean;
}

export function GroupField({ control, isDisabled }: PostFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'groupId' });
  const [isOpen, setIsOpen] = useState(false);

  function describeGroup(groupId: TopicGroupId | null): { label: string; icon: IconComponent } {
    if (groupId === null) return { label: t('community.composer.noGroup'), icon: Users };
    return { label: t(`community.topics.${groupId}.name`), icon: TOPIC_GROUP_APPEARANCES[groupId].icon };
  }

  const { label, icon } = describeGroup(field.value);
  const actions = [null, ...TOPIC_GROUP_IDS].map((groupId) => ({
    ...describeGroup(groupId),
    onPress: () => field.onChange(groupId),
  }));
  return (
    <>
      <ListRow
        icon={icon}
        title={t('community.composer.group')}
        subtitle={label}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('community.composer.chooseGroup')}
        actions={actions}
      />
    </>
  );
}

export function PlaceField({ control, isDisabled }: PostFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'place' });
  const { family } = useFamily();
  const [isOpen, setIsOpen] = useState(false);
  const place = field.value;

  function selectResult(result: SearchResult): void {
    if (result.type === 'place') field.onChange(result.place);
    setIsOpen(false);
  }

  return (
    <>
      {place === null ? (
        <ListRow
          icon={MapPin}
          title={t('community.composer.place')}
          subtitle={t('community.composer.placeHint')}
          isDisabled={isDisabled}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <ListRow
          icon={MapPin}
          title={place.name}
          subtitle={place.locality}
          trailing={
            <IconButton
              icon={X}
              variant="plain"
              label={t('community.composer.removePlace', { name: place.name })}
              isDisabled={isDisabled}
              onPress={() => field.onChange(null)}
            />
          }
        />
      )}
      <SearchPicker
        isVisible={isOpen}
        title={t('community.composer.place')}
        scope="places"
        origin={family?.home ?? null}
        onSelect={selectResult}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
