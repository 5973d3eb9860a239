import { useWorkOrderRecords } from '@hooks/useWorkOrderRecords';
import { getChecklistProgress } from '@repositories/checklists';
import TabProgressBadge from './TabProgressBadge';

export default function ChecklistTabBadge({ workOrder }) {
  const { itemCount, uncheckedCount } = getChecklistProgress(useWorkOrderRecords('checklistItems', workOrder.id));
  return itemCount > 0 && <TabProgressBadge isComplete={uncheckedCount === 0} text={uncheckedCount} />;
}
