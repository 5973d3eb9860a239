import './src/i18n/polyfills';
import { registerRootComponent } from 'expo';
import { unavailableBilling } from '@services/billing/unavailableBilling';
import { createDeviceServices } from '@services/device/deviceServices';
import { createGoogleSignIn } from '@services/device/googleSignIn';
import App from './src/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');

const services = {
  ...createDeviceServices(),
  apiUrl,
  billing: unavailableBilling,
  googleSignIn: createGoogleSignIn({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
};

registerRootComponent(() => <App services={services} />);
