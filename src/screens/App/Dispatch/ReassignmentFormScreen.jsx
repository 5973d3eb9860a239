import { replaceCrewMember } from '@truckside/domain/dispatch';
import { getCrewIds, isOnCrew } from '@truckside/domain/workOrders';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import CrewFields from '@components/organisms/CrewFields';
import FormScreen from '@components/organisms/FormScreen';
import SelectField from '@components/organisms/SelectField';
import { useWorkspace } from '@context/SessionContext';
import { useConflictConfirmation } from '@hooks/useConflictConfirmation';
import { useRecords } from '@hooks/useRecords';
import { getMemberOptions } from '@repositories/members';
import { dispatchWorkOrders } from '@repositories/workOrders';
import { createChoiceSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';

const WHOLE_CREW = 'wholeCrew';
const INITIAL_VALUES = { replacedId: WHOLE_CREW, leadId: '', helperIds: [] };
const schema = object({ leadId: createChoiceSchema() });

/** When one member is replaced, `leadId` holds the replacement. */
function reassignWorkOrders(workOrders, { replacedId, leadId, helperIds }) {
  if (replacedId === WHOLE_CREW) return workOrders.map((workOrder) => ({ ...workOrder, leadId, helperIds }));
  return workOrders
    .filter((workOrder) => isOnCrew(workOrder, replacedId))
    .map((workOrder) => ({ ...workOrder, ...replaceCrewMember(workOrder, replacedId, leadId) }));
}

function ReassignmentFields({ crewIds }) {
  const { t } = useTranslation('dispatch');
  const { values } = useFormikContext();
  const members = useRecords('members');
  const replacedOptions = [
    { value: WHOLE_CREW, label: t('reassign.wholeCrew') },
    ...getMemberOptions(members, crewIds).filter((option) => crewIds.includes(option.value)),
  ];

  return (
    <SectionCard>
      <SelectField name="replacedId" label={t('reassign.replace')} options={replacedOptions} />
      {values.replacedId === WHOLE_CREW ? (
        <CrewFields />
      ) : (
        <SelectField name="leadId" label={t('reassign.with')} options={getMemberOptions(members)} />
      )}
    </SectionCard>
  );
}

export default function ReassignmentFormScreen({ navigation, route }) {
  const { t } = useTranslation('dispatch');
  const workspace = useWorkspace();
  const confirmConflicts = useConflictConfirmation();
  const workOrders = useRecords('workOrders').filter(({ id }) => route.params.workOrderIds.includes(id));

  async function saveCrews(fields) {
    const reassignedWorkOrders = reassignWorkOrders(workOrders, fields);
    if (!(await confirmConflicts(reassignedWorkOrders))) return;
    await dispatchWorkOrders(workspace, reassignedWorkOrders, ['leadId', 'helperIds']);
    navigation.goBack();
    showSuccessToast(t('reassign.done', { count: reassignedWorkOrders.length }));
  }

  return (
    <FormScreen
      title={t('reassign.title', { count: workOrders.length })}
      initialValues={INITIAL_VALUES}
      schema={schema}
      onSubmit={saveCrews}
    >
      <ReassignmentFields crewIds={workOrders.flatMap(getCrewIds)} />
    </FormScreen>
  );
}
