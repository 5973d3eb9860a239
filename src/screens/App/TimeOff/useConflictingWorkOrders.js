import { isAdmin } from '@truckside/domain/members';
import { findConflictingWorkOrders } from '@truckside/domain/timeOff';
import { useMemo } from 'react';
import { useCompany, useCurrentMember } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { sortWorkOrders } from '@repositories/workOrders';

/** Returns null for a rejected request, and for a coworker's, since an employee lacks that member's work orders. */
export function useConflictingWorkOrders(request) {
  const { timeZone } = useCompany();
  const member = useCurrentMember();
  const workOrders = useRecords('workOrders');
  const isApplicable = request.status !== 'rejected' && (isAdmin(member) || member.id === request.memberId);
  return useMemo(
    () => (isApplicable ? sortWorkOrders(findConflictingWorkOrders(request, workOrders, timeZone)) : null),
    [isApplicable, request, workOrders, timeZone],
  );
}
