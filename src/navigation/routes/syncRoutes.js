import FailedMutationsScreen from '@screens/App/Sync/FailedMutationsScreen';

export const syncRoutes = [{ name: 'FailedMutations', component: FailedMutationsScreen }];
