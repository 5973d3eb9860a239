import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { isAvailableAsync as isSmsAvailable, sendSMSAsync } from 'expo-sms';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Appearance, Linking, Share } from 'react-native';
import { subscribeToConnectivity } from '@network/connectivity';
import { pickDocuments } from './documentPicker';
import { subscribeToLinks } from './incomingLinks';
import { localFiles } from './localFiles';
import { locationService } from './location';
import NativeDateTimePicker from './NativeDateTimePicker';
import { pdfViewer } from './pdfViewer';
import { createPhotoPicker } from './photoPicker';
import { qrScanner } from './qrScanner';
import { getRegionSettings } from './regionSettings';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices() {
  return {
    DateTimePicker: NativeDateTimePicker,
    WebSocket,
    createId: randomUUID,
    hideSplashScreen,
    keyValueStorage: AsyncStorage,
    localFiles,
    location: locationService,
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    pdfViewer,
    photoPicker: createPhotoPicker(localFiles),
    pickDocuments,
    playSuccessHaptic: () => notificationAsync(NotificationFeedbackType.Success),
    qrScanner,
    regionSettings: getRegionSettings(),
    // The keyboard, the pickers and Android's navigation bar follow the native color scheme.
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    shareText: (message) => Share.share({ message }),
    sms: { isAvailable: isSmsAvailable, openComposer: sendSMSAsync },
    subscribeToConnectivity,
    subscribeToLinks,
    tokenStorage,
  };
}
