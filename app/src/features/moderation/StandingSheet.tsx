import { acknowledgeWarningContract, type Standing } from '@kinroam/domain/moderation';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useScaledLineCount } from '../../components/useIsLargeText';
import { useOpenUrl } from '../../components/useOpenUrl';
import { formatDate } from '../../format/dates';
import { useServices } from '../../services/services';

const QUOTE_LINE_COUNT = 6;

function AcknowledgeButton({
  decidedAt,
  onSuccess,
}: {
  decidedAt: number;
  onSuccess(): Promise<unknown>;
}): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const acknowledgement = useMutation({
    mutationFn: () => callFunction(acknowledgeWarningContract, { decidedAt }),
    onSuccess,
  });
  return (
    <>
      <ErrorBanner error={acknowledgement.error} />
      <Button
        label={t('moderation.standing.acknowledge')}
        isLoading={acknowledgement.isPending}
        onPress={() => acknowledgement.mutate()}
      />
    </>
  );
}

interface StandingSheetProps {
  standing: Standing;
  contactEmail: string;
  onClose(): void;
  onAcknowledged(): Promise<unknown>;
}

export function StandingSheet({
  standing,
  contactEmail,
  onClose,
  onAcknowledged,
}: StandingSheetProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const quoteLineCount = useScaledLineCount(QUOTE_LINE_COUNT);
  const { status, reason, note, targetType, quotedText, isAllContentHidden, decidedAt } = standing;
  const footer =
    status === 'warned' ? (
      <AcknowledgeButton decidedAt={decidedAt} onSuccess={onAcknowledged} />
    ) : (
      <Button
        variant="secondary"
        icon={Mail}
        label={t('moderation.standing.contact')}
        onPress={() => openUrl(`mailto:${contactEmail}`)}
      />
    );

  return (
    <Sheet isOpen onClose={onClose} title={t(`moderation.standing.${status}.title`)} footer={footer}>
      <Text tone="secondary">{t(`moderation.standing.${status}.message`)}</Text>
      <Banner
        tone={status === 'suspended' ? 'danger' : 'caution'}
        icon={TriangleAlert}
        title={t('moderation.standing.reason', { reason: t(`safety.reasons.${reason ?? 'other'}`) })}
        message={note || t('moderation.standing.decidedOn', { date: formatDate(decidedAt) })}
      />
      {targetType !== 'user' && (
        <Card style={styles.quote}>
          <Text variant="labelStrong" tone="secondary">
            {t('moderation.standing.hiddenContent', { content: t(`notifications.content.${targetType}`) })}
          </Text>
          {quotedText !== '' && <Text numberOfLines={quoteLineCount}>{quotedText}</Text>}
        </Card>
      )}
      {isAllContentHidden && <Text variant="label">{t('moderation.standing.allContentHidden')}</Text>}
      <Text variant="label" tone="secondary" selectable>
        {t('moderation.standing.appeal', { contactEmail })}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({ quote: { gap: spacing.xs } }));
