import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import ActionBar from '@components/molecules/ActionBar';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import FinancialDocLinesCard from '@components/organisms/FinancialDocLinesCard';
import RecordScreen from '@components/organisms/RecordScreen';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useRefreshControl } from '@hooks/useRefreshControl';
import { useUnscheduledEstimates } from '@hooks/useUnscheduledEstimates';
import { getFinancialDocName, isUndelivered } from '@repositories/financialDocs';
import FinancialDocSummaryCard from './FinancialDocSummaryCard';
import PaymentsCard from './PaymentsCard';
import { useFinancialDocActions } from './useFinancialDocActions';

// The actions in the bottom bar, by type and status, with the main one last. The rest are in the menu.
const FOOTER_ACTION_NAMES = {
  estimate: { draft: ['shareLink', 'sendBySms'], sent: ['decline', 'accept'], accepted: ['convert', 'invoiceVisits'] },
  invoice: { draft: ['shareLink', 'sendBySms'], sent: ['addPayment', 'markPaid'], paid: ['sharePdf'] },
};

function useFooterActionNames(financialDoc) {
  const { id, type } = financialDoc;
  const status = isUndelivered(financialDoc) ? 'draft' : financialDoc.status;
  const isUnscheduled = useUnscheduledEstimates().some((estimate) => estimate.id === id);
  return isUnscheduled ? ['convert', 'schedule'] : (FOOTER_ACTION_NAMES[type][status] ?? []);
}

function FinancialDocDetails({ financialDoc }) {
  const { t } = useTranslation('financialDocs');
  const { actions, isRunning, overlays } = useFinancialDocActions(financialDoc);
  const { payments, notes } = financialDoc;
  const footerActions = useFooterActionNames(financialDoc)
    .map((name) => actions[name])
    .filter(Boolean);
  const menuItems = Object.values(actions).filter(
    (action) => action !== actions.edit && !footerActions.includes(action),
  );

  const footer = footerActions.length > 0 && (
    <ActionBar>
      {footerActions.map(({ label, onPress }, index) => (
        <AppButton
          key={label}
          variant={index === footerActions.length - 1 ? 'primary' : 'outlined'}
          label={label}
          disabled={isRunning}
          onPress={onPress}
        />
      ))}
    </ActionBar>
  );

  return (
    <WorkspaceScreen title={getFinancialDocName(financialDoc)} actions={[actions.edit]} menuItems={menuItems}>
      {isUndelivered(financialDoc) && (
        <NoticeBanner icon="alert-outline" message={t(`${financialDoc.type}.undelivered`)} />
      )}
      <ScrollContent refreshControl={useRefreshControl()} footer={footer}>
        <FinancialDocSummaryCard financialDoc={financialDoc} />
        <FinancialDocLinesCard financialDoc={financialDoc} />
        {payments.length > 0 && <PaymentsCard invoice={financialDoc} />}
        {notes !== '' && (
          <SectionCard title={t('fields.notes')}>
            <AppText selectable>{notes}</AppText>
          </SectionCard>
        )}
      </ScrollContent>
      {overlays}
    </WorkspaceScreen>
  );
}

export default function FinancialDocScreen({ route }) {
  const { t } = useTranslation('financialDocs');
  return (
    <RecordScreen entityName="financialDocs" path="/financial-docs" id={route.params.financialDocId} title={t('title')}>
      {(financialDoc) => <FinancialDocDetails financialDoc={financialDoc} />}
    </RecordScreen>
  );
}
