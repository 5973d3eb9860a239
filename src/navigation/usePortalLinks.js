import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@context/ServicesContext';
import { findLinkTarget } from '@screens/Portal/linkTargets';

/** Opens `truckside://` links above the current screen, whether or not anyone is signed in. */
export function usePortalLinks(navigationRef) {
  const { subscribeToLinks } = useServices();
  useEffect(
    () =>
      subscribeToLinks((url) => {
        const target = findLinkTarget(url);
        if (target) navigationRef.dispatch(StackActions.push(target.name, target.params));
      }),
    [navigationRef, subscribeToLinks],
  );
}
