import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Linking, Share } from 'react-native';
import { subscribeToConnectivity } from '@network/connectivity';
import { locationService } from './location';
import NativeDateTimePicker from './NativeDateTimePicker';
import { getRegionSettings } from './regionSettings';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices() {
  return {
    DateTimePicker: NativeDateTimePicker,
    WebSocket,
    createId: randomUUID,
    keyValueStorage: AsyncStorage,
    location: locationService,
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    playSuccessHaptic: () => notificationAsync(NotificationFeedbackType.Success),
    regionSettings: getRegionSettings(),
    shareText: (message) => Share.share({ message }),
    subscribeToConnectivity,
    tokenStorage,
  };
}
