import { PHOTO_PHASES } from '@truckside/domain/media';
import { useRecordsById } from '@hooks/useRecords';
import { listOwnerMedia } from '@repositories/media';
import TabProgressBadge from './TabProgressBadge';

export default function PhotosTabBadge({ workOrder }) {
  const phases = listOwnerMedia(useRecordsById('media'), workOrder.id).map((media) => media.phase);
  return PHOTO_PHASES.every((phase) => phases.includes(phase)) && <TabProgressBadge isComplete />;
}
