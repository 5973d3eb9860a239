import { useNavigation } from '@react-navigation/native';
import { getCrewIds, normalizeHelperIds } from '@truckside/domain/workOrders';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@hooks/useRecords';
import { getMemberOptions } from '@repositories/members';
import SelectField from './SelectField';

/** Edits the Formik fields `leadId` and `helperIds`. */
export default function CrewFields() {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const { values, initialValues, setValues } = useFormikContext();
  const memberOptions = getMemberOptions(useRecords('members'), getCrewIds(initialValues));
  const inviteAction = memberOptions.length === 1 && {
    label: t('team:invite.title'),
    onPress: () => navigation.navigate('MemberForm'),
  };

  function selectLead(leadId) {
    setValues({ ...values, leadId, helperIds: normalizeHelperIds({ leadId, helperIds: values.helperIds }) });
  }

  return (
    <>
      <SelectField
        name="leadId"
        label={t('lead')}
        options={memberOptions}
        createAction={inviteAction}
        onChange={selectLead}
      />
      <SelectField
        isMultiple
        name="helperIds"
        label={t('helpers')}
        options={memberOptions.filter((option) => option.value !== values.leadId)}
        createAction={inviteAction}
      />
    </>
  );
}
