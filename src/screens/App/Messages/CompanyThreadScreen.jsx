import { COMPANY_THREAD_ID } from '@truckside/domain/messages';
import { useTranslation } from 'react-i18next';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import ThreadView from './ThreadView';

export default function CompanyThreadScreen() {
  const { t } = useTranslation('messages');
  return (
    <WorkspaceScreen title={t('companyThread')}>
      <ThreadView
        threadId={COMPANY_THREAD_ID}
        title={t('companyThread')}
        emptyMessage={t('empty.company')}
        mayHaveOlderMessages
      />
    </WorkspaceScreen>
  );
}
