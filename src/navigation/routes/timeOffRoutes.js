import TimeOffFormScreen from '@screens/App/TimeOff/TimeOffFormScreen';
import TimeOffRequestScreen from '@screens/App/TimeOff/TimeOffRequestScreen';

export const timeOffRoutes = [
  { name: 'TimeOffRequest', component: TimeOffRequestScreen },
  { name: 'TimeOffForm', component: TimeOffFormScreen },
];
