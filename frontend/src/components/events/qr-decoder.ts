/** Phones decode QR codes natively, so there is nothing to load. */
export function loadQrDecoder(): Promise<void> {
  return Promise.resolve();
}
