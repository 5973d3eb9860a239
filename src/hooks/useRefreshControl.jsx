import { RefreshControl } from 'react-native';
import { useAppearance } from '@context/AppearanceContext';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns the element for a scroll view's `refreshControl` prop, which calls `onRefresh`, or else syncs. */
export function useRefreshControl(onRefresh) {
  const { colors } = useAppearance();
  const { engine } = useWorkspace();
  const [runRefresh, isRefreshing] = useAsyncAction(onRefresh ?? engine.runSync);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      colors={[colors.toolbar]}
      tintColor={colors.primary}
      onRefresh={runRefresh}
    />
  );
}
