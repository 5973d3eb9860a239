import CreateCompanyScreen from '@screens/Auth/CreateCompanyScreen';
import DeactivatedScreen from '@screens/Auth/DeactivatedScreen';
import JoinCompanyScreen from '@screens/Auth/JoinCompanyScreen';
import OnboardingScreen from '@screens/Auth/OnboardingScreen';
import SignInScreen from '@screens/Auth/SignInScreen';

const membershipRoutes = [
  { name: 'CreateCompany', component: CreateCompanyScreen },
  { name: 'JoinCompany', component: JoinCompanyScreen },
];

export const signedOutRoutes = [{ name: 'SignIn', component: SignInScreen }];
export const onboardingRoutes = [{ name: 'Onboarding', component: OnboardingScreen }, ...membershipRoutes];
export const deactivatedRoutes = [{ name: 'Deactivated', component: DeactivatedScreen }, ...membershipRoutes];
