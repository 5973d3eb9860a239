import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useClientFinancialDocs } from '@hooks/useClientFinancialDocs';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecord } from '@hooks/useRecords';
import FinancialDocCard from './FinancialDocCard';

export default function ClientFinancialDocsScreen({ navigation, route }) {
  const { t } = useTranslation('financialDocs');
  const { clientId } = route.params;
  const olderRecords = useOlderRecords({
    entityName: 'financialDocs',
    path: '/financial-docs',
    params: { clientId },
    loadsAutomatically: true,
  });
  const openForm = (type) => navigation.navigate('FinancialDocForm', { type, clientId });

  return (
    <WorkspaceScreen title={useRecord('clients', clientId)?.name}>
      <RecordList
        data={useClientFinancialDocs(clientId)}
        olderRecords={olderRecords}
        renderItem={({ item }) => <FinancialDocCard omitsClient financialDoc={item} />}
        emptyState={{
          icon: 'file-document-outline',
          title: t('billing.emptyTitle'),
          message: t('billing.emptyMessage'),
        }}
      />
      <ActionBar>
        <AppButton variant="outlined" label={t('estimate.new')} onPress={() => openForm('estimate')} />
        <AppButton label={t('invoice.new')} onPress={() => openForm('invoice')} />
      </ActionBar>
    </WorkspaceScreen>
  );
}
