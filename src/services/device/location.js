import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

// iOS waits about 10 seconds for an accuracy that it cannot reach indoors. On Android, only High uses GPS.
const ACCURACY = Platform.OS === 'ios' ? Accuracy.Balanced : Accuracy.High;

export const locationService = {
  // With approximate location granted, Android would answer each request with a prompt for precise location.
  requestPermission: async () =>
    (await getForegroundPermissionsAsync()).granted || (await requestForegroundPermissionsAsync()).granted,
  isPermissionDenied: async () => (await getForegroundPermissionsAsync()).status === PermissionStatus.DENIED,

  async getPosition() {
    const { coords, mocked } = await getCurrentPositionAsync({ accuracy: ACCURACY });
    return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, ...(mocked && { mocked }) };
  },
};
