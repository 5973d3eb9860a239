import { useNavigation } from '@react-navigation/native';
import ConnectionBanner from './ConnectionBanner';
import RunningClockStrip from './RunningClockStrip';
import ScreenFrame from './ScreenFrame';
import SyncBanner from './SyncBanner';

/**
 * A ScreenFrame with the sync banner, and on drawer screens the strip that leads back to a running clock.
 * `needsConnection` marks a screen that does not work offline.
 */
export default function WorkspaceScreen({ hidesClockStrip, needsConnection, children, ...frameProps }) {
  const isDrawerScreen = useNavigation().getState().type === 'drawer';
  return (
    <ScreenFrame {...frameProps}>
      {needsConnection ? (
        <ConnectionBanner>
          <SyncBanner />
        </ConnectionBanner>
      ) : (
        <SyncBanner />
      )}
      {isDrawerScreen && !hidesClockStrip && <RunningClockStrip />}
      {children}
    </ScreenFrame>
  );
}
