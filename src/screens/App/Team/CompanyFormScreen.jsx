import { useTranslation } from 'react-i18next';
import CompanyForm from '@components/organisms/CompanyForm';
import { useWorkspace } from '@context/SessionContext';
import { useCompany } from '@hooks/useMembership';
import { updateCompany } from '@repositories/company';
import { showSuccessToast } from '@utils/toasts';

export default function CompanyFormScreen({ navigation }) {
  const { t } = useTranslation('team');
  const workspace = useWorkspace();

  async function saveCompany(fields, changedFields) {
    await updateCompany(workspace, changedFields);
    showSuccessToast(t('common:saved'));
    navigation.goBack();
  }

  return <CompanyForm needsConnection title={t('company.title')} company={useCompany()} onSubmit={saveCompany} />;
}
