import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// The camera library would otherwise fetch its decoder from a public CDN. It is imported the way
// that library does it, or the bundler would move it into the first load.
import('barcode-detector').then(({ prepareZXingModule }) =>
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } }),
);
