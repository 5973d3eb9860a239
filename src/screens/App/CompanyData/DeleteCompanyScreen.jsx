import { matchesCompanyName } from '@truckside/domain/companies';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import AppText from '@components/atoms/AppText';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useSession } from '@context/SessionContext';
import { useCompany } from '@hooks/useMembership';
import { createTextSchema } from '@utils/fieldSchemas';
import ArchiveCard from './ArchiveCard';

export default function DeleteCompanyScreen({ route }) {
  const { t } = useTranslation('account');
  const { deleteCompany } = useSession();
  const { name, planTier } = useCompany();
  const deletesAccount = Boolean(route.params?.deletesAccount);
  const isCompanyName = (typedName) => matchesCompanyName(typedName, name);
  const schema = object({
    companyName: createTextSchema().test('name', t('errors.company_name_mismatch'), isCompanyName),
  });

  return (
    <FormScreen
      needsConnection
      title={t(deletesAccount ? 'delete.label' : 'deleteCompany.title')}
      initialValues={{ companyName: '' }}
      schema={schema}
      submitLabel={t('deleteCompany.submit')}
      submitVariant="danger"
      onSubmit={({ companyName }) => deleteCompany({ companyName, deletesAccount })}
    >
      {deletesAccount && <NoticeBanner isInset icon="alert-outline" message={t('deleteCompany.soleOwner')} />}
      {planTier !== 'free' && <NoticeBanner isInset icon="credit-card-outline" message={t('deleteCompany.paidPlan')} />}
      <SectionCard title={t('deleteCompany.warning')}>
        <AppText>{t('deleteCompany.message')}</AppText>
        <AppText isBold>{t('deleteCompany.instructions', { name })}</AppText>
        <TextField name="companyName" kind="name" label={t('deleteCompany.field')} />
      </SectionCard>
      <ArchiveCard title={t('deleteCompany.exportFirst')} buttonVariant="outlined" />
    </FormScreen>
  );
}
