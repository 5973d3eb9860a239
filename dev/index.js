import { createDeviceServices } from '@services/device/deviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from '../src/App';
import { createDevBilling } from './billing';
import { createBrowserServices } from './browser/browserServices';
import ChoiceSheet, { requestChoice } from './ChoiceSheet';
import { pickDocumentsInExpoGo } from './expoGoDocumentPicker';
import { testLoginService } from './testLogins';

const isBrowser = Platform.OS === 'web';

// The server runs on the computer that serves this bundle.
const hostname = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];

const deviceServices = {
  ...createDeviceServices(),
  ...(isBrowser && createBrowserServices()),
  ...(Platform.OS === 'android' && { pickDocuments: pickDocumentsInExpoGo }),
};

const services = {
  ...deviceServices,
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`,
  billing: createDevBilling({ ...deviceServices, requestChoice }),
  googleSignIn: testLoginService,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <ChoiceSheet />
  </>
));
