import { useCallback } from 'react';
import { RecordSubscriptionContext } from '@context/RecordSubscriptionContext';
import { useWorkspace } from '@context/SessionContext';

/**
 * The drawer keeps visited screens mounted. This defers a hidden screen's record changes until it is selected again.
 * `freezeOnBlur` would too, but it can leave the wrong screen visible (react-native-screens#4518).
 */
export default function DrawerScreenLayout({ navigation, route, children }) {
  const { view } = useWorkspace();
  const subscribeWhileSelected = useCallback(
    (listener) => {
      function handleChange() {
        const { routes, index } = navigation.getState();
        if (routes[index].key === route.key) listener();
      }
      const unsubscribers = [view.subscribe(handleChange), navigation.addListener('focus', listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [view, navigation, route.key],
  );
  return <RecordSubscriptionContext value={subscribeWhileSelected}>{children}</RecordSubscriptionContext>;
}
