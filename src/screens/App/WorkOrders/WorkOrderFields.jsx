import { getCrewIds, normalizeHelperIds } from '@truckside/domain/workOrders';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import InstantRangeFields from '@components/molecules/InstantRangeFields';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import ClientAndAddressFields from '@components/organisms/ClientAndAddressFields';
import SelectField from '@components/organisms/SelectField';
import { useRecords } from '@hooks/useRecords';
import { getMemberOptions } from '@repositories/members';

export default function WorkOrderFields() {
  const { t } = useTranslation('workOrders');
  const { values, initialValues, setValues } = useFormikContext();
  const memberOptions = getMemberOptions(useRecords('members'), getCrewIds(initialValues));

  function selectLead(leadId) {
    setValues({ ...values, leadId, helperIds: normalizeHelperIds({ leadId, helperIds: values.helperIds }) });
  }

  return (
    <>
      <SectionCard title={t('job')}>
        <TextField name="title" label={t('common:fields.title')} />
        <ClientAndAddressFields />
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
