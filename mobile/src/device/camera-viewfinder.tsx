import { QR_READER_PATH } from '@open-house/contract/core/links';
import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { ViewfinderProps } from './scanner';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const OWN_QR_READER = { overrides: { locateFile: () => QR_READER_PATH } };

async function prepareCamera(): Promise<boolean> {
  if (Platform.OS === 'web') (await import('barcode-detector')).prepareZXingModule(OWN_QR_READER);
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export default function CameraViewfinder({
  onScan,
  onBlocked,
}: ViewfinderProps): ReactElement | null {
  const [isReady, setReady] = useState(false);
  const block = useEffectEvent(onBlocked);

  useEffect(() => {
    prepareCamera().then(
      (isGranted) => (isGranted ? setReady(true) : block('denied')),
      () => block('unavailable'),
    );
  }, []);

  if (!isReady) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onBlocked('unavailable')}
    />
  );
}
