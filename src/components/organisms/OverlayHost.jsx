import { useCallback, useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import Fill from '@components/atoms/Fill';
import { OverlayContext } from '@context/OverlayContext';

/** Renders each Overlay above `children`, and meanwhile hides `children` from screen readers, which Paper does not. */
export default function OverlayHost({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  const topOverlayId = overlayIds.at(-1);

  const registerOverlay = useCallback((overlayId) => {
    setOverlayIds((current) => [...current, overlayId]);
    return () => setOverlayIds((current) => current.filter((candidate) => candidate !== overlayId));
  }, []);

  const value = useMemo(() => ({ topOverlayId, registerOverlay }), [topOverlayId, registerOverlay]);
  return (
    <OverlayContext value={value}>
      <Portal.Host>
        <Fill collapsable={false} aria-hidden={overlayIds.length > 0}>
          {children}
        </Fill>
      </Portal.Host>
    </OverlayContext>
  );
}
