import { isSanction, type CaseDetail, type Sanction } from '@kinroam/domain/moderation';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/ConfirmDialog';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useIsOnline } from '../../../services/connectivity';
import { getWordingKey, listChoices, type CaseChoice } from './caseChoices';
import { SanctionSheet } from './SanctionSheet';
import { useDecision } from './useDecision';

/** A choice in the member's favour takes one tap. A sanction opens a sheet. With reports, no choice is emphasised. */
export function DecisionBar({ detail }: { detail: CaseDetail }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const decision = useDecision(detail);
  const [selectedSanction, setSelectedSanction] = useState<Sanction | null>(null);
  // Another moderator's decision can withdraw the sanction whose sheet is open.
  const sanction =
    selectedSanction !== null && detail.actions.includes(selectedSanction) ? selectedSanction : null;

  async function confirmChoice(choice: CaseChoice): Promise<boolean> {
    // Releasing held content also dismisses its reports and restores the photos that they hid.
    const isDismissal = choice === 'dismiss' || choice === 'release';
    if (!isDismissal || !detail.reasons.includes('child_privacy')) return true;
    return confirmAction({
      title: t('moderation.case.privacyCheck.title'),
      message: t('moderation.case.privacyCheck.message'),
      confirmLabel: t(`moderation.actions.${getWordingKey(detail, choice)}.label`),
    });
  }

  async function selectChoice(choice: CaseChoice): Promise<void> {
    decision.reset();
    if (isSanction(choice)) setSelectedSanction(choice);
    else if (await confirmChoice(choice)) decision.mutate({ choice });
  }

  function renderButton(choice: CaseChoice): ReactElement {
    const isSending = decision.isPending && decision.variables.choice === choice;
    const isUnverified = choice === 'approve_member' && !detail.author?.isEmailVerified;
    return (
      <Button
        key={choice}
        variant={isSanction(choice) || detail.reporterCount > 0 ? 'secondary' : 'primary'}
        label={t(`moderation.actions.${getWordingKey(detail, choice)}.label`)}
        isLoading={isSending}
        isDisabled={!isOnline || isUnverified || (decision.isPending && !isSending)}
        onPress={() => void selectChoice(choice)}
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
