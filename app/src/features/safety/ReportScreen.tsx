import {
  createReportContract,
  MAX_REPORT_DETAIL_LENGTH,
  REPORT_REASONS,
  type ReportReason,
} from '@kinroam/domain/safety';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListGroup } from '../../components/ListRow';
import { showNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { useServices } from '../../services/services';

export function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const target = useRouteParams<'Report'>();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [detail, setDetail] = useState('');

  const report = useMutation({
    mutationFn: (selectedReason: ReportReason) =>
      callFunction(createReportContract, { target, reason: selectedReason, detail }),
    onSuccess() {
      // A report can hide its target at once.
      void queryClient.invalidateQueries();
      void Image.clearMemoryCache();
      showNotice({ message: t('safety.report.done'), type: 'success' });
      // The member may have left while the report was under way.
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Screen
      title={t(`safety.report.titles.${target.type}`)}
      footer={
        <>
          <ErrorBanner error={report.error} />
          <Button
            label={t('safety.report.send')}
            isDisabled={reason === null || detail.length > MAX_REPORT_DETAIL_LENGTH}
            isLoading={report.isPending}
            onPress={() => reason !== null && report.mutate(reason)}
          />
        </>
      }
    >
      <Text tone="secondary">{t('safety.report.introduction')}</Text>
      <ListGroup>
        {REPORT_REASONS.map((option) => (
          <CheckboxRow
            key={option}
            role="radio"
            title={t(`safety.reasons.${option}`)}
            subtitle={t(`safety.report.reasonHints.${option}`)}
            value={reason === option}
            onChange={() => setReason(option)}
          />
        ))}
      </ListGroup>
      <TextField
        label={t('safety.report.detailLabel')}
        value={detail}
        onChangeText={setDetail}
        characterLimit={MAX_REPORT_DETAIL_LENGTH}
        multiline
      />
      <Text variant="label" tone="secondary">
        {t('safety.report.emergency')}
      </Text>
    </Screen>
  );
}
