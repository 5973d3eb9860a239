import '../src/i18n/polyfills';
import { createDeviceServices } from '@services/device/deviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from '../src/App';
import { createBrowserServices } from './browser/browserServices';
import TestLoginSheet, { testLoginService } from './TestLoginSheet';

const isBrowser = Platform.OS === 'web';

// The server runs on the computer that serves this bundle.
const hostname = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];

const services = {
  ...createDeviceServices(),
  ...(isBrowser && createBrowserServices()),
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`,
  googleSignIn: testLoginService,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <TestLoginSheet />
  </>
));
