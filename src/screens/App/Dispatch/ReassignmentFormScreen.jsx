import { getCrewIds } from '@truckside/domain/workOrders';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import IconLabel from '@components/molecules/IconLabel';
import SectionCard from '@components/molecules/SectionCard';
import SwitchField from '@components/molecules/SwitchField';
import CrewFields from '@components/organisms/CrewFields';
import FormScreen from '@components/organisms/FormScreen';
import SelectField from '@components/organisms/SelectField';
import { useWorkspace } from '@context/SessionContext';
import { useConflictConfirmation } from '@hooks/useConflictConfirmation';
import { useRecords } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { planSeriesReassignments, reassignRecords, selectMemberSeries } from '@repositories/dispatch';
import { getMemberOptions } from '@repositories/members';
import { dispatchWorkOrders } from '@repositories/workOrders';
import { reassignSeriesList } from '@repositories/workOrderSeries';
import { createChoiceSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';

const WHOLE_CREW = 'wholeCrew';
const NO_REPLACEMENT = 'noReplacement';
const schema = object({ leadId: createChoiceSchema() });

function getInitialValues(inactiveMemberId) {
  return {
    replacedId: inactiveMemberId ?? WHOLE_CREW,
    leadId: '',
    helperIds: [],
    includesLaterVisits: Boolean(inactiveMemberId),
  };
}

function ReassignmentFields({ workOrders, memberSeries }) {
  const { t } = useTranslation('dispatch');
  const { values, setValues } = useFormikContext();
  const members = useRecords('members');
  const crews = [...workOrders, ...memberSeries].map(getCrewIds);
  const crewIds = crews.flat();
  const needsReplacement = crews.some((crew) => crew.every((memberId) => memberId === values.replacedId));
  const replacementOptions = [
    ...getMemberOptions(members).filter((option) => option.value !== values.replacedId),
    ...(needsReplacement ? [] : [{ value: NO_REPLACEMENT, label: t('reassign.nobody') }]),
  ];
  const replacedOptions = [
    { value: WHOLE_CREW, label: t('reassign.wholeCrew') },
    ...getMemberOptions(members, crewIds).filter((option) => crewIds.includes(option.value)),
  ];

  return (
    <SectionCard>
      <SelectField
        name="replacedId"
        label={t('reassign.replace')}
        options={replacedOptions}
        onChange={(replacedId) => setValues({ ...values, replacedId, leadId: '' })}
      />
      {values.replacedId === WHOLE_CREW ? (
        <CrewFields />
      ) : (
        <SelectField name="leadId" label={t('reassign.with')} options={replacementOptions} />
      )}
      {workOrders.some((workOrder) => workOrder.seriesId) && (
        <SwitchField name="includesLaterVisits" label={t('reassign.laterVisits')} />
      )}
      {values.includesLaterVisits && memberSeries.length > 0 && (
        <IconLabel icon="repeat" label={t('reassign.series', { count: memberSeries.length })} />
      )}
    </SectionCard>
  );
}

/** The route parameter `inactiveMemberId` preselects the member to replace, also in all their series. */
export default function ReassignmentFormScreen({ navigation, route }) {
  const { t } = useTranslation('dispatch');
  const workspace = useWorkspace();
  const today = useToday();
  const confirmConflicts = useConflictConfirmation();
  const { workOrderIds, inactiveMemberId } = route.params;
  const schedule = { workOrders: useRecords('workOrders'), seriesList: useRecords('workOrderSeries') };
  const workOrders = schedule.workOrders.filter(({ id }) => workOrderIds.includes(id));
  const memberSeries = inactiveMemberId ? selectMemberSeries(schedule.seriesList, inactiveMemberId, today) : [];

  function planLaterVisits(reassignedWorkOrders, reassignment) {
    const seriesIds = new Set(reassignedWorkOrders.map((workOrder) => workOrder.seriesId));
    const seriesList = schedule.seriesList.filter(
      (series) => seriesIds.has(series.id) || memberSeries.includes(series),
    );
    return planSeriesReassignments(reassignedWorkOrders, { ...schedule, seriesList, today }, reassignment);
  }

  async function saveCrews({ replacedId, leadId, helperIds, includesLaterVisits }) {
    const reassignment = {
      replacedId: replacedId === WHOLE_CREW ? null : replacedId,
      leadId: leadId === NO_REPLACEMENT ? null : leadId,
      helperIds,
    };
    const reassignedWorkOrders = reassignRecords(workOrders, reassignment);
    const seriesPlans = includesLaterVisits ? planLaterVisits(reassignedWorkOrders, reassignment) : [];
    if (!(await confirmConflicts([...reassignedWorkOrders, ...seriesPlans.flatMap((plan) => plan.laterVisits)])))
      return;

    if (reassignedWorkOrders.length > 0) {
      await dispatchWorkOrders(workspace, reassignedWorkOrders, ['leadId', 'helperIds']);
    }
    const seriesEdits = seriesPlans.map(({ series, changes }) => ({ id: series.id, ...changes }));
    if (seriesEdits.length > 0) await reassignSeriesList(workspace, seriesEdits);
    navigation.goBack();
    showSuccessToast(t('reassign.done', { count: reassignedWorkOrders.length }));
  }

  return (
    <FormScreen
      title={t('reassign.title', { count: workOrders.length })}
      initialValues={getInitialValues(inactiveMemberId)}
      schema={schema}
      onSubmit={saveCrews}
    >
      <ReassignmentFields workOrders={workOrders} memberSeries={memberSeries} />
    </FormScreen>
  );
}
