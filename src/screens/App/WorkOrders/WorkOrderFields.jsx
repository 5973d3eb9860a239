import { useTranslation } from 'react-i18next';
import InstantRangeFields from '@components/molecules/InstantRangeFields';
import SectionCard from '@components/molecules/SectionCard';
import SwitchField from '@components/molecules/SwitchField';
import TextField from '@components/molecules/TextField';
import ClientAndAddressFields from '@components/organisms/ClientAndAddressFields';
import CrewFields from '@components/organisms/CrewFields';
import FixedClientFields from '@components/organisms/FixedClientFields';
import PriceFields from './PriceFields';

/** `estimate` is the one that the work order will be billed from, if any. */
export default function WorkOrderFields({ estimate, isClientFixed = false, repeatFields }) {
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
        <TextField multiline name="notes" label={t('notesForCrew')} />
      </SectionCard>
      <SectionCard title={t('financialDocs:billing.title')}>
        <PriceFields estimate={estimate} />
        <SwitchField name="billable" label={t('billable.label')} />
      </SectionCard>
    </>
  );
}
