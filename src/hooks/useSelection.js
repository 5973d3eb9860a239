import { useState } from 'react';

/** Holds a set of ids. `toggleIds` adds all of `ids`, or removes them when all are in the set. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const hasAllIds = (ids) => ids.length > 0 && ids.every((id) => selectedIds.has(id));

  function toggleIds(ids) {
    const otherIds = [...selectedIds].filter((id) => !ids.includes(id));
    setSelectedIds(new Set(hasAllIds(ids) ? otherIds : [...otherIds, ...ids]));
  }

  return { selectedIds, hasAllIds, toggleIds, clearIds: () => setSelectedIds(new Set()) };
}
