import { useState } from 'react';
import { useWorkspace } from '@context/SessionContext';

/** Returns the record as it was at mount, so that a pull cannot change or remove the subject of an open form. */
export function useInitialRecord(entityName, id) {
  const { view } = useWorkspace();
  const [record] = useState(() => view.getRecord(entityName, id));
  return record;
}
