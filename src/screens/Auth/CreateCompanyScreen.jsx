import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CompanyForm from '@components/organisms/CompanyForm';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';

export default function CreateCompanyScreen() {
  const { t } = useTranslation('auth');
  const { createId, regionSettings } = useServices();
  const { createCompany } = useSession();
  // A retry sends the same id, so it cannot create a second company.
  const [companyId] = useState(createId);

  return (
    <CompanyForm
      title={t('create.title')}
      company={{ name: '', trades: [], city: '', phone: null, email: null, address: '', ...regionSettings }}
      submitLabel={t('create.submit')}
      onSubmit={(fields) => createCompany({ ...fields, id: companyId })}
    />
  );
}
