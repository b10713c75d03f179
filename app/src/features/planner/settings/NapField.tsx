import type { TripSettings } from '@kinroam/domain/trips';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { FieldError } from '../../trips/form/PickerField';
import { TimeField } from '../../trips/form/TimeField';

const DEFAULT_NAP_WINDOW = { start: '13:00', end: '14:30' };

interface NapFieldProps {
  value: TripSettings['napWindow'];
  isInvalid: boolean;
  onChange(value: TripSettings['napWindow']): void;
}

/** Clearing either time turns the nap off. */
export function NapField({ value, isInvalid, onChange }: NapFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Moon}
          title={t('planner.settings.nap')}
          subtitle={t('planner.settings.napHint')}
          value={value !== null}
          onChange={(hasNap) => onChange(hasNap ? DEFAULT_NAP_WINDOW : null)}
        />
      </ListGroup>
      {value !== null && (
        <>
          <TimeField
            label={t('planner.settings.napStart')}
            value={value.start}
            onChange={(start) => onChange(start === null ? null : { ...value, start })}
          />
          <TimeField
            label={t('planner.settings.napEnd')}
            value={value.end}
            onChange={(end) => onChange(end === null ? null : { ...value, end })}
          />
        </>
      )}
      {isInvalid && <FieldError message={t('planner.settings.napInvalid')} />}
    </>
  );
}
