import type { ScannedCode } from './codePayload';

/** A result of expo-camera's `onBarcodeScanned` or `scanFromURLAsync`, as the platforms send it. */
export interface CameraEvent {
  type: string | number;
  data?: string | null;
  raw?: string | null;
}

/** On Android, `scanFromURLAsync` sends these constants in place of names. */
const SYMBOLOGY_BY_ML_KIT_FORMAT = new Map([
  [1, 'code128'],
  [2, 'code39'],
  [4, 'code93'],
  [8, 'codabar'],
  [16, 'datamatrix'],
  [32, 'ean13'],
  [64, 'ean8'],
  [128, 'itf14'],
  [256, 'qr'],
  [512, 'upc_a'],
  [1024, 'upc_e'],
  [2048, 'pdf417'],
  [4096, 'aztec'],
]);

/** On iOS, the live scanner reports these three symbologies by their AVFoundation names. */
const SYMBOLOGY_BY_AV_FOUNDATION_TYPE = new Map([
  ['org.iso.PDF417', 'pdf417'],
  ['org.iso.Code39', 'code39'],
  ['Codabar', 'codabar'],
]);

function getSymbology(type: CameraEvent['type']): string | undefined {
  if (typeof type === 'number') return SYMBOLOGY_BY_ML_KIT_FORMAT.get(type);
  return SYMBOLOGY_BY_AV_FOUNDATION_TYPE.get(type) ?? type;
}

/** Android's live scanner converts a missing value to the string "null". */
function hasContent(value: string | null | undefined): value is string {
  return typeof value === 'string' && value !== '' && value !== 'null';
}

/** Normalises a camera event. Returns null if it has no content or an unknown numeric type. */
export function readCameraEvent({ type, data, raw }: CameraEvent): ScannedCode | null {
  const symbology = getSymbology(type);
  // On Android, `data` is display text that omits parts of Wi-Fi and other structured codes.
  const content = [raw, data].find(hasContent);
  if (symbology === undefined || content === undefined) return null;

  // UPC-A is an EAN-13 with a leading 0. iOS reports it as `ean13` with 12 digits, and browsers
  // with 13. One spelling lets equal detections be compared.
  const upcADigits =
    symbology === 'ean13' || symbology === 'upc_a' ? /^0?(\d{12})$/.exec(content)?.[1] : undefined;
  return upcADigits === undefined
    ? { symbology, raw: content }
    : { symbology: 'upc_a', raw: upcADigits };
}
