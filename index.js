import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { unavailableBilling } from '@services/billing/unavailableBilling';
import { createDeviceServices } from '@services/device/deviceServices';
import { createGoogleSignIn } from '@services/device/googleSignIn';
import App from './src/App';

// The app is blank until the session and its cache are loaded, and then calls `hideSplashScreen`.
preventAutoHideAsync();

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
