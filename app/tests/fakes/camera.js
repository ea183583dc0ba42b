import { createPermissionHook } from 'expo-modules-core';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';

const { phone } = globalThis;
const { read, request } = phone.permissions.camera;

export const useCameraPermissions = createPermissionHook({
  getMethod: read,
  requestMethod: request,
});

export function CameraView({ barcodeScannerSettings, onBarcodeScanned }) {
  useLayoutEffect(
    () =>
      phone.listen('barcode', (code) => {
        if (barcodeScannerSettings.barcodeTypes.includes(code.type)) onBarcodeScanned(code);
      }).remove,
  );
  return <View testID="camera" />;
}
