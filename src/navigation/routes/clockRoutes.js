import ForgottenClockOutScreen from '@screens/App/Clock/ForgottenClockOutScreen';
import TimeEntryScreen from '@screens/App/Clock/TimeEntryScreen';

export const clockRoutes = [
  { name: 'TimeEntry', component: TimeEntryScreen },
  { name: 'ForgottenClockOut', component: ForgottenClockOutScreen },
];
