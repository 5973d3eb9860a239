import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import IconLabel from '@components/molecules/IconLabel';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import ValueRow from '@components/molecules/ValueRow';
import { useFormatter } from '@context/FormatterContext';
import { translateError } from '@i18n/translations';
import { isClockMutation, isStoredForReview } from '@repositories/clockActions';
import { getMutationContent, getMutationTitleKey } from '@repositories/failedMutations';
import PlanButton from '@screens/App/Plan/PlanButton';
import { isAwaitingStorage, isUploadMutation } from '@sync/uploadEngine';
import MutationGroupActions from './MutationGroupActions';
import UploadGroupContent from './UploadGroupContent';

export default function MutationGroupCard({ mutations }) {
  const { t } = useTranslation('sync');
  const { formatRecentTime } = useFormatter();
  const [firstMutation] = mutations;
  const { failure, label } = firstMutation;
  const isInReview = isStoredForReview(firstMutation);

  function getRow(mutation) {
    if (!isClockMutation(mutation))
      return { label: t(getMutationTitleKey(mutation)), value: formatRecentTime(mutation.createdAt) };
    return { label: t(`clock:events.${mutation.payload.type}`), value: formatRecentTime(mutation.payload.occurredAt) };
  }

  function renderMutation(mutation) {
    return (
      <Fragment key={mutation.id}>
        <ValueRow {...getRow(mutation)} />
        {getMutationContent(mutation) !== '' && <AppText selectable>{getMutationContent(mutation)}</AppText>}
      </Fragment>
    );
  }

  return (
    <SectionCard title={label || t(getMutationTitleKey(firstMutation))}>
      {isUploadMutation(firstMutation) ? <UploadGroupContent uploads={mutations} /> : mutations.map(renderMutation)}
      {!failure && <PendingLabel />}
      {failure && (
        <IconLabel
          icon="alert-circle-outline"
          color={isInReview ? 'warning' : 'danger'}
          label={translateError(failure)}
        />
      )}
      {isInReview && <IconLabel icon="check-circle-outline" color="success" label={t('sentForReview')} />}
      {isAwaitingStorage(firstMutation) && <PlanButton />}
      <MutationGroupActions mutations={mutations} />
    </SectionCard>
  );
}
