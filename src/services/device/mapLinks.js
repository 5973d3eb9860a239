import { Platform } from 'react-native';

// These links open the phone's own maps app.

export function getDirectionsUrl(address) {
  const destination = encodeURIComponent(address);
  return Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}

export function getMapPinUrl({ lat, lng }) {
  return Platform.OS === 'ios' ? `maps://?q=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`;
}
