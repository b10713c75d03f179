import { MAX_DECISION_NOTE_LENGTH, type CaseDetail, type Sanction } from '@kinroam/domain/moderation';
import { REPORT_REASONS, type ReportReason } from '@kinroam/domain/safety';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ListGroup } from '../../../components/ListRow';
import { RadioChips } from '../../../components/RadioChips';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { getAuthorName } from '../Byline';
import { getSuggestedReason, getWordingKey } from './caseChoices';
import type { DecisionMutation } from './useDecision';

/** Holds the text inside the sheet's portal, whose delayed updates would make a controlled input drop keys. */
function NoteField({
  initialNote,
  onChange,
}: {
  initialNote: string;
  onChange(note: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [note, setNote] = useState(initialNote);
  return (
    <TextField
      label={t('moderation.sanctions.note')}
      hint={t('moderation.sanctions.noteHint')}
      value={note}
      onChangeText={(text) => {
        setNote(text);
        onChange(text);
      }}
      characterLimit={MAX_DECISION_NOTE_LENGTH}
      multiline
    />
  );
}

interface SanctionSheetProps {
  detail: CaseDetail;
  /** Null while the sheet is closed. The reason and note are kept meanwhile. */
  sanction: Sanction | null;
  decision: DecisionMutation;
  onClose(): void;
}

export function SanctionSheet({ detail, sanction, decision, onClose }: SanctionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState(() => getSuggestedReason(detail));
  const [note, setNote] = useState('');
  const [isHideAllOn, setIsHideAllOn] = useState(false);
  if (sanction === null) return null;

  const details = { reason, note, shouldHideAllContent: sanction === 'suspend' && isHideAllOn };
  const hidesContentToo = sanction !== 'hide' && detail.actions.includes('hide');
  const footer = (
    <>
      <ErrorBanner error={decision.error} />
      <Button
        variant="danger"
        label={t(`moderation.actions.${getWordingKey(detail, sanction)}.label`)}
        isLoading={decision.isPending}
        isDisabled={note.length > MAX_DECISION_NOTE_LENGTH}
        onPress={() => decision.mutate({ choice: sanction, details }, { onSuccess: onClose })}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`moderation.sanctions.${sanction}.title`, { displayName: getAuthorName(detail) })}
      footer={footer}
    >
      <Text tone="secondary">
        {t(`moderation.sanctions.${sanction}.effect`)}
        {hidesContentToo && ` ${t('moderation.sanctions.alsoHides')}`}
      </Text>
      <RadioChips<ReportReason>
        label={t('moderation.sanctions.reason')}
        options={REPORT_REASONS}
        value={reason}
        onChange={setReason}
        getLabel={(option) => t(`safety.reasons.${option}`)}
      />
      {sanction === 'suspend' && (
        <ListGroup>
          <SwitchRow
            title={t('moderation.sanctions.hideAll')}
            subtitle={t('moderation.sanctions.hideAllHint')}
            value={isHideAllOn}
            onChange={setIsHideAllOn}
          />
        </ListGroup>
      )}
      <NoteField initialNote={note} onChange={setNote} />
    </Sheet>
  );
}
