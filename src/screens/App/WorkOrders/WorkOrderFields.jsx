import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import InstantRangeFields from '@components/molecules/InstantRangeFields';
import SectionCard from '@components/molecules/SectionCard';
import SwitchField from '@components/molecules/SwitchField';
import TextField from '@components/molecules/TextField';
import ClientAndAddressFields from '@components/organisms/ClientAndAddressFields';
import CrewFields from '@components/organisms/CrewFields';
import FixedClientFields from '@components/organisms/FixedClientFields';

export default function WorkOrderFields({ isClientFixed = false, repeatFields }) {
  const { t } = useTranslation('workOrders');
  const { values } = useFormikContext();
  return (
    <>
      <SectionCard title={t('job')}>
        <TextField name="title" label={t('common:fields.title')} />
        {isClientFixed ? <FixedClientFields /> : <ClientAndAddressFields />}
      </SectionCard>
      <SectionCard title={t('when')}>
        <InstantRangeFields />
        {repeatFields}
      </SectionCard>
      <SectionCard title={t('crew')}>
        <CrewFields />
        <TextField multiline name="notes" label={t('notesForCrew')} />
      </SectionCard>
      <SectionCard title={t('financialDocs:billing.title')}>
        <TextField name="price" kind="decimal" label={t('price')} hint={t('priceHint')} />
        {values.price !== '' && <SwitchField name="taxable" label={t('financialDocs:fields.taxable')} />}
        <SwitchField name="billable" label={t('billable.label')} />
      </SectionCard>
    </>
  );
}
