import { useTranslation } from 'react-i18next';
import InstantRangeFields from '@components/molecules/InstantRangeFields';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import ClientAndAddressFields from '@components/organisms/ClientAndAddressFields';
import CrewFields from '@components/organisms/CrewFields';
import FixedClientFields from '@components/organisms/FixedClientFields';

export default function WorkOrderFields({ isClientFixed = false, repeatFields }) {
  const { t } = useTranslation('workOrders');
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
      </SectionCard>
      <SectionCard>
        <TextField name="price" kind="decimal" label={t('price')} hint={t('priceHint')} />
        <TextField multiline name="notes" label={t('notesForCrew')} />
      </SectionCard>
    </>
  );
}
