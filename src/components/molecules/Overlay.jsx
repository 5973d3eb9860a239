import { use, useId, useLayoutEffect } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Portal } from 'react-native-paper';
import Fill from '@components/atoms/Fill';
import { OverlayContext } from '@context/OverlayContext';

const MAX_HEIGHT_FRACTION = 0.8;

/** A percentage cannot be used: on iOS Paper applies `maxHeight` inside a view that is as tall as the content. */
export function useMaxOverlayHeight() {
  return useWindowDimensions().height * MAX_HEIGHT_FRACTION;
}

/** Shows a Paper Modal or Dialog above the screen while mounted. It dismisses the keyboard, which would cover it. */
export default function Overlay({ children }) {
  const overlayId = useId();
  const { topOverlayId, registerOverlay } = use(OverlayContext);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return registerOverlay(overlayId);
  }, [overlayId, registerOverlay]);

  return (
    <Portal>
      <Fill collapsable={false} aria-hidden={overlayId !== topOverlayId}>
        {children}
      </Fill>
    </Portal>
  );
}
