import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../styles/theme';
import './qrDecoder';

/** Reports the first QR code in view, once. `onUnavailable` runs when the camera is denied or missing. */
export default function CameraReader({ onRead, onUnavailable }) {
  const [permission] = useCameraPermissions({ request: true });
  const hasRead = useRef(false);
  const isDenied = permission?.granted === false;
  useEffect(() => {
    if (isDenied) onUnavailable();
  }, [isDenied, onUnavailable]);

  function readOnce({ data }) {
    if (hasRead.current) return;
    hasRead.current = true;
    onRead(data);
  }

  return (
    <View accessible role="img" aria-label="Camera view" style={styles.view}>
      {permission?.granted && (
        <CameraView
          facing="back"
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={readOnce}
          onMountError={onUnavailable}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    height: 300,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.ink,
  },
});
