import { useNavigation } from '@react-navigation/native';
import RunningClockStrip from './RunningClockStrip';
import ScreenFrame from './ScreenFrame';
import SyncBanner from './SyncBanner';

/** A ScreenFrame with the sync banner, and on drawer screens the strip that leads back to a running clock. */
export default function WorkspaceScreen({ hidesClockStrip, children, ...frameProps }) {
  const isDrawerScreen = useNavigation().getState().type === 'drawer';
  return (
    <ScreenFrame {...frameProps}>
      <SyncBanner />
      {isDrawerScreen && !hidesClockStrip && <RunningClockStrip />}
      {children}
    </ScreenFrame>
  );
}
