import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import AppText from '@components/atoms/AppText';
import ListRow from '@components/molecules/ListRow';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import RecordScreen from '@components/organisms/RecordScreen';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFileViewer } from '@hooks/useFileViewer';
import { useRecord } from '@hooks/useRecords';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { downloadPayStub } from '@repositories/payroll';
import { joinDetails } from '@utils/text';
import PaycheckBreakdown from './PaycheckBreakdown';
import { usePaycheckMenuItems } from './usePaycheckMenuItems';

function NetPayCard({ paycheck: { memberId, periodStart, periodEnd, payDate, net, hours } }) {
  const { t } = useTranslation('payroll');
  const { formatDateAs, formatDecimal, formatMoney, formatPeriod } = useFormatter();
  const member = useRecord('members', memberId);
  const paidOn = t('paycheck.paidOn', { date: formatDateAs(payDate, t('common:formats.monthAndDay')) });
  return (
    <SectionCard>
      <AppText isCentered variant="heading">
        {member?.name}
      </AppText>
      <AppText isCentered variant="label" color="secondaryText">
        {joinDetails(formatPeriod(periodStart, periodEnd), paidOn)}
      </AppText>
      <AppText isCentered adjustsFontSizeToFit numberOfLines={1} variant="display">
        {formatMoney(net)}
      </AppText>
      <AppText isCentered variant="label" color="secondaryText">
        {t('paycheck.netPay', { hours: formatDecimal(hours) })}
      </AppText>
    </SectionCard>
  );
}

function PaycheckDetails({ paycheck }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { openFile, fileViewer } = useFileViewer();
  const [fetchPayStub, isDownloading] = useAsyncAction(async (handleFile) =>
    handleFile(await downloadPayStub(workspace, paycheck)),
  );
  const shareAction = {
    icon: 'share-variant-outline',
    label: t('paycheck.shareStub'),
    disabled: isDownloading,
    onPress: () => fetchPayStub(workspace.services.localFiles.shareFile),
  };

  return (
    <WorkspaceScreen title={t('paycheck.title')} actions={[shareAction]} menuItems={usePaycheckMenuItems(paycheck)}>
      {paycheck.status === 'void' && <NoticeBanner tone="danger" icon="cancel" message={t('void.notice')} />}
      <ScrollContent refreshControl={useRefreshControl()}>
        <NetPayCard paycheck={paycheck} />
        <ListRow
          isCard
          icon="file-pdf-box"
          title={t('paycheck.viewStub')}
          trailing={isDownloading && <ActivityIndicator />}
          onPress={() => fetchPayStub(openFile)}
        />
        <PaycheckBreakdown paycheck={paycheck} />
        {paycheck.entries.length > 0 && (
          <ListRow
            isCard
            title={t('timesheets:entryCount', { count: paycheck.entries.length })}
            onPress={() => navigation.navigate('PaycheckEntries', { paycheckId: paycheck.id })}
          />
        )}
      </ScrollContent>
      {fileViewer}
    </WorkspaceScreen>
  );
}

export default function PaycheckScreen({ route }) {
  const { t } = useTranslation('payroll');
  return (
    <RecordScreen entityName="paychecks" path="/paychecks" id={route.params.paycheckId} title={t('paycheck.title')}>
      {(paycheck) => <PaycheckDetails paycheck={paycheck} />}
    </RecordScreen>
  );
}
