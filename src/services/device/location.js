import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export const locationService = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  isPermissionDenied: async () => (await getForegroundPermissionsAsync()).status === PermissionStatus.DENIED,

  async getPosition() {
    const { coords, mocked } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, ...(mocked && { mocked }) };
  },
};
