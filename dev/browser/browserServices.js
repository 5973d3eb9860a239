import AsyncStorage from '@react-native-async-storage/async-storage';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { createPhotoPicker } from '@services/device/photoPicker';
import { loadAsync } from 'expo-font';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import { browserLocalFiles, BrowserPdfView } from './browserFiles';
import BrowserWebSocket from './BrowserWebSocket';

const TOKEN_KEY = 'truckside-preview/token';

/** Stand-ins for the native modules that do not work in the browser preview. */
export function createBrowserServices() {
  loadAsync({ MaterialDesignIcons: iconFont });
  return {
    DateTimePicker: BrowserDateTimePicker,
    WebSocket: BrowserWebSocket,
    localFiles: browserLocalFiles,
    pdfViewer: { PdfView: BrowserPdfView },
    photoPicker: createPhotoPicker(browserLocalFiles),
    setNativeTheme: () => {},
    shareText: async (text) => window.alert(text),
    tokenStorage: {
      getToken: () => AsyncStorage.getItem(TOKEN_KEY),
      setToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
      deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
    },
  };
}
