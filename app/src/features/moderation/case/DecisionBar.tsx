import { isSanction, type CaseDetail, type Sanction } from '@kinroam/domain/moderation';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useIsOnline } from '../../../services/connectivity';
import { getWordingKey, listChoices, type CaseChoice } from './caseChoices';
import { SanctionSheet } from './SanctionSheet';
import { useDecision } from './useDecision';

/** A choice in the member's favour takes one tap. A sanction opens a sheet for its reason. */
export function DecisionBar({ detail }: { detail: CaseDetail }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const decision = useDecision(detail);
  const [selectedSanction, setSelectedSanction] = useState<Sanction | null>(null);
  // Another moderator's decision can withdraw the sanction whose sheet is open.
  const sanction =
    selectedSanction !== null && detail.actions.includes(selectedSanction) ? selectedSanction : null;

  function selectChoice(choice: CaseChoice): void {
    decision.reset();
    if (isSanction(choice)) setSelectedSanction(choice);
    else decision.mutate({ choice });
  }

  function renderButton(choice: CaseChoice): ReactElement {
    const isSending = decision.isPending && decision.variables.choice === choice;
    const isUnverified = choice === 'approve_member' && !detail.author?.isEmailVerified;
    return (
      <Button
        key={choice}
        variant={isSanction(choice) ? 'secondary' : 'primary'}
        label={t(`moderation.actions.${getWordingKey(detail, choice)}.label`)}
        isLoading={isSending}
        isDisabled={!isOnline || isUnverified || (decision.isPending && !isSending)}
        onPress={() => selectChoice(choice)}
        style={styles.button}
      />
    );
  }

  const choices = listChoices(detail);
  const rows = [choices.filter((choice) => !isSanction(choice)), choices.filter(isSanction)];
  return (
    <>
      {!isOnline && <Banner icon={CloudOff} message={t('moderation.offline')} />}
      {isOnline && sanction === null && <ErrorBanner error={decision.error} />}
      {rows.map(
        (row, index) =>
          row.length > 0 && (
            <View key={index} style={styles.row}>
              {row.map(renderButton)}
            </View>
          ),
      )}
      <SanctionSheet
        detail={detail}
        sanction={sanction}
        decision={decision}
        onClose={() => setSelectedSanction(null)}
      />
    </>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
