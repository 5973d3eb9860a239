import { RefreshControl } from 'react-native';
import { useAppearance } from '@context/AppearanceContext';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns the element for a scroll view's `refreshControl` prop, which syncs when pulled. */
export function useRefreshControl() {
  const { colors } = useAppearance();
  const [runSync, isSyncing] = useAsyncAction(useWorkspace().engine.runSync);
  return (
    <RefreshControl refreshing={isSyncing} colors={[colors.toolbar]} tintColor={colors.primary} onRefresh={runSync} />
  );
}
