import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: () => wasmUrl };

/**
 * Without a built-in `BarcodeDetector`, expo-camera falls back on barcode-detector, which would fetch
 * its WebAssembly from a CDN. This loads the app's own copy first.
 */
export async function loadQrDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library would otherwise answer every retry with the same rejection.
    purgeZXingModule();
    throw error;
  }
}
