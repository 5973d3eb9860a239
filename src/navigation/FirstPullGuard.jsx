import { useTranslation } from 'react-i18next';
import FirstPullState from '@components/organisms/FirstPullState';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { drawerRoutes } from './routes/drawerRoutes';

/**
 * Replaces a drawer screen until the first pull succeeds. With an empty cache it would show zero counts, and its forms
 * would start from default settings, such as no tax rate.
 */
export default function FirstPullGuard({ routeName, children }) {
  const { t } = useTranslation();
  const { hasPulled } = useSyncStatus();
  const { labelKey, opensBeforeFirstPull } = drawerRoutes.find(({ name }) => name === routeName);
  if (hasPulled || opensBeforeFirstPull) return children;
  return (
    <WorkspaceScreen title={t(labelKey)}>
      <ScrollContent>
        <FirstPullState />
      </ScrollContent>
    </WorkspaceScreen>
  );
}
