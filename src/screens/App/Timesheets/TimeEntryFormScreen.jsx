import { buildProposedEntry } from '@truckside/domain/timeEntries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useCompany } from '@hooks/useMembership';
import { correctTimeEntry, createTimeEntry } from '@repositories/timeEntries';
import { resolveTimeEntryReview } from '@repositories/timeEntryReviews';
import { showSuccessToast } from '@utils/toasts';
import TimeEntryFields from './TimeEntryFields';
import {
  buildNewTimeEntry,
  buildTimeEntryChanges,
  buildTimeEntryFields,
  getInitialValues,
  timeEntryFormSchema,
} from './timeEntryForm';

/**
 * Corrects the entry `timeEntryId`, accepts the review `reviewId` with corrections, or adds an entry on `date` for an
 * optional `memberId` and `workOrderId`. With `closesEntry`, an open entry starts with a clock-out.
 */
export default function TimeEntryFormScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('timesheets');
  const workspace = useWorkspace();
  const { timeZone } = useCompany();
  const review = useInitialRecord('timeEntryReviews', params.reviewId);
  const storedEntry = useInitialRecord('timeEntries', params.timeEntryId ?? params.reviewId);
  const workOrder = useInitialRecord('workOrders', params.workOrderId);
  const timeEntry = review ? buildProposedEntry(review, storedEntry) : storedEntry;
  const [initialValues] = useState(() => {
    const source = timeEntry ?? buildNewTimeEntry({ ...params, workOrder }, timeZone);
    return getInitialValues({ ...source, clockIn: source.clockIn ?? review.startedAt }, params);
  });

  async function saveEntry(fields) {
    if (review) await resolveTimeEntryReview(workspace, review, 'accept', buildTimeEntryChanges(timeEntry, fields));
    else if (timeEntry) await correctTimeEntry(workspace, timeEntry.id, buildTimeEntryChanges(timeEntry, fields));
    else await createTimeEntry(workspace, buildTimeEntryFields(fields));
    showSuccessToast(review ? t('review.statuses.accepted') : t('common:saved'));
    // An accepted review's own screen has nothing left to do.
    navigation.pop(review ? 2 : 1);
  }

  return (
    <FormScreen
      needsConnection
      title={timeEntry ? t('form.correctTitle') : t('form.addTitle')}
      initialValues={initialValues}
      schema={timeEntryFormSchema}
      submitLabel={review ? t('review.accept') : t('common:save')}
      onSubmit={saveEntry}
    >
      <TimeEntryFields isNew={!timeEntry} canStayOpen={timeEntry?.clockOut === null} />
    </FormScreen>
  );
}
