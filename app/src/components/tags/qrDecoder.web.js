import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// The camera library would otherwise fetch its decoder from a public CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });
