import { addDaysToDate, getDayInterval } from '@truckside/domain/dates';
import { useCompany } from '@hooks/useMembership';
import { useToday } from '@hooks/useToday';

// The alert's label says six weeks. It must stay below WORKING_SET_DAYS.
const RECENT_DAY_COUNT = 42;

/**
 * Returns `cutoff`, the `closedAt` from which the cache has every done work order and its invoice, and `olderListUrl`,
 * the server's list of the uninvoiced ones before it.
 */
export function useUninvoicedCutoff() {
  const { timeZone } = useCompany();
  const cutoff = getDayInterval(addDaysToDate(useToday(), -RECENT_DAY_COUNT), timeZone).start;
  return { cutoff, olderListUrl: `/reports/uninvoiced-work-orders?${new URLSearchParams({ closedBefore: cutoff })}` };
}
