import { createContext, use } from 'react';
import { useWorkspace } from './SessionContext';

export const RecordSubscriptionContext = createContext(null);

/** Returns the `subscribe(listener)` function for changes to the records. */
export function useRecordSubscription() {
  const { view } = useWorkspace();
  return use(RecordSubscriptionContext) ?? view.subscribe;
}
