import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { WebSocket } from 'ws';
import { unavailableBilling } from '@services/billing/unavailableBilling';
import NativeDateTimePicker from '@services/device/NativeDateTimePicker';
import { SITE_LOCATION } from '../../server/test/fixtures';
import { addCleanup } from './cleanup';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryStorage } from './memoryStorage';
import { createTestPhotoPicker } from './testPhotoPicker';

function createMemoryTokenStorage() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

/** The services of one test phone, which reaches the server through `network`. */
export function createTestServices(network) {
  const localFiles = createMemoryFiles();
  return {
    DateTimePicker: NativeDateTimePicker,
    WebSocket,
    apiUrl: network.url,
    billing: unavailableBilling,
    createId: randomUUID,
    googleSignIn: { requestIdToken: jest.fn(), signOut: jest.fn() },
    hideSplashScreen: jest.fn(),
    keyValueStorage: createMemoryStorage(),
    localFiles,
    location: {
      requestPermission: jest.fn(async () => true),
      isPermissionDenied: jest.fn(async () => false),
      getPosition: jest.fn(async () => SITE_LOCATION),
    },
    openSettings: jest.fn(),
    openUrl: jest.fn(async () => {}),
    pdfViewer: Platform.select({ ios: { PdfView: 'PdfView' }, android: { openExternally: jest.fn(async () => {}) } }),
    photoPicker: createTestPhotoPicker(localFiles),
    pickDocuments: jest.fn(async () => []),
    playSuccessHaptic: jest.fn(),
    qrScanner: {
      ScannerView: 'ScannerView',
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
    },
    regionSettings: {
      language: 'en',
      country: 'US',
      currency: 'USD',
      timeZone: 'UTC',
      weekStartsOn: 0,
      uses24HourClock: false,
    },
    setNativeTheme: jest.fn(),
    shareText: jest.fn(),
    sms: { isAvailable: jest.fn(async () => true), openComposer: jest.fn(async () => ({ result: 'sent' })) },
    subscribeToConnectivity: network.subscribeToConnectivity,
    subscribeToLinks: jest.fn(),
    tokenStorage: createMemoryTokenStorage(),
  };
}

/** Leaves the location prompt unanswered until the test ends. Answering it then clears captureLocation's timeout. */
export function keepPermissionPromptOpen({ location }) {
  location.requestPermission.mockReturnValue(new Promise((resolve) => addCleanup(resolve)));
}
