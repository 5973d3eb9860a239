import { getCrewIds, normalizeHelperIds } from '@truckside/domain/workOrders';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import InstantRangeFields from '@components/molecules/InstantRangeFields';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import ClientSelectField from '@components/organisms/ClientSelectField';
import SelectField from '@components/organisms/SelectField';
import { useRecord, useRecords } from '@hooks/useRecords';
import { getClientAddresses } from '@repositories/clients';
import { getMemberOptions } from '@repositories/members';

export default function WorkOrderFields() {
  const { t } = useTranslation('workOrders');
  const { values, initialValues, setValues } = useFormikContext();
  const client = useRecord('clients', values.clientId);
  const addressOptions = (client ? getClientAddresses(client) : []).map((address) => ({
    value: address,
    label: address,
  }));
  const memberOptions = getMemberOptions(useRecords('members'), getCrewIds(initialValues));

  function selectClient(selectedClient) {
    const isAddressTyped = values.address !== '' && !addressOptions.some((option) => option.value === values.address);
    const address = isAddressTyped ? values.address : (getClientAddresses(selectedClient)[0] ?? '');
    setValues({ ...values, clientId: selectedClient.id, address });
  }

  function selectLead(leadId) {
    setValues({ ...values, leadId, helperIds: normalizeHelperIds({ leadId, helperIds: values.helperIds }) });
  }

  return (
    <>
      <SectionCard title={t('job')}>
        <TextField name="title" label={t('common:fields.title')} />
        <ClientSelectField onSelect={selectClient} />
        {addressOptions.length > 1 && (
          <SelectField name="address" label={t('savedAddresses')} options={addressOptions} />
        )}
        <TextField name="address" kind="address" label={t('common:fields.address')} />
      </SectionCard>
      <SectionCard title={t('when')}>
        <InstantRangeFields />
      </SectionCard>
      <SectionCard title={t('crew')}>
        <SelectField name="leadId" label={t('lead')} options={memberOptions} onChange={selectLead} />
        <SelectField
          isMultiple
          name="helperIds"
          label={t('helpers')}
          options={memberOptions.filter((option) => option.value !== values.leadId)}
        />
      </SectionCard>
      <SectionCard>
        <TextField multiline name="notes" label={t('notesForCrew')} />
      </SectionCard>
    </>
  );
}
