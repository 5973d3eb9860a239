import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import DateOrTimePicker from '@components/molecules/DateOrTimePicker';
import DateRangePicker from '@components/molecules/DateRangePicker';
import LoadState from '@components/molecules/LoadState';
import SectionCard from '@components/molecules/SectionCard';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useCompany } from '@hooks/useMembership';
import { usePeriodPreview } from '@hooks/usePeriodPreview';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { translateError } from '@i18n/translations';
import { createPayrollRun, getDefaultPayPeriod, fetchPayrollPreview } from '@repositories/payroll';
import PayrollDisclaimer from './PayrollDisclaimer';
import PayrollRunNotices from './PayrollRunNotices';
import PayrollRunPreview from './PayrollRunPreview';

function IssueButton({ period, preview }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { formatPeriod } = useFormatter();
  const [runAction, isRunning] = useConfirmedAction();
  const count = preview?.paychecks.length ?? 0;

  async function issuePaychecks() {
    await createPayrollRun(workspace, period, preview);
    navigation.goBack();
  }

  const confirmation = {
    title: t('run.confirmTitle', { count }),
    message: t('run.confirmMessage', { period: formatPeriod(period.periodStart, period.periodEnd) }),
    confirmLabel: t('run.confirm'),
  };
  return (
    <AppButton
      label={t('run.issue')}
      disabled={count === 0 || preview.openTimeEntries.length > 0}
      isLoading={isRunning}
      onPress={() => runAction({ confirmation, action: issuePaychecks, successMessage: t('run.done', { count }) })}
    />
  );
}

export default function PayrollRunScreen() {
  const { t } = useTranslation('payroll');
  const { weekStartsOn } = useCompany();
  const today = useToday();
  const paychecks = useRecords('paychecks');
  const [period, setPeriod] = useState(() => getDefaultPayPeriod(paychecks, today, weekStartsOn));
  const { preview, error, retry } = usePeriodPreview(fetchPayrollPreview, period);
  const changePeriod = (changes) => setPeriod({ ...period, ...changes });
  const payDateError = error?.code === 'pay_date_too_early' ? translateError(error) : undefined;
  const hasFieldError = Boolean(payDateError) || period.periodEnd < period.periodStart;

  const footer = (
    <ActionBar>
      <IssueButton period={period} preview={preview} />
    </ActionBar>
  );

  return (
    <WorkspaceScreen needsConnection title={t('run.title')}>
      <ScrollContent footer={footer}>
        <SectionCard title={t('run.period')}>
          <DateRangePicker
            firstDate={period.periodStart}
            lastDate={period.periodEnd}
            hint={period.periodEnd >= today ? t('run.periodNotOver') : undefined}
            onChange={(periodStart, periodEnd) => changePeriod({ periodStart, periodEnd })}
          />
          <DateOrTimePicker
            mode="date"
            label={t('run.payDate')}
            value={period.payDate}
            error={payDateError}
            onChange={(payDate) => changePeriod({ payDate })}
          />
        </SectionCard>
        {preview && (
          <PayrollRunNotices preview={preview} onChangePeriodStart={(periodStart) => changePeriod({ periodStart })} />
        )}
        {preview && <PayrollRunPreview paychecks={preview.paychecks} />}
        {!preview && !hasFieldError && <LoadState error={error} onRetry={retry} />}
        <PayrollDisclaimer />
      </ScrollContent>
    </WorkspaceScreen>
  );
}
