import CompanyThreadScreen from '@screens/App/Messages/CompanyThreadScreen';

export const messageRoutes = [{ name: 'CompanyThread', component: CompanyThreadScreen }];
