import { Camera, CameraView } from 'expo-camera';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Calls `onScan(text)` for every frame that shows a QR code. */
function ScannerView({ onScan, style }) {
  return (
    <CameraView barcodeScannerSettings={SCANNER_SETTINGS} style={style} onBarcodeScanned={({ data }) => onScan(data)} />
  );
}

export const qrScanner = {
  ScannerView,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
