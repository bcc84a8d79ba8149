import { readCameraEvent } from '../cameraEvent';

const WIFI_CODE = 'WIFI:T:WPA;S:Attic;P:maple-syrup-7;;';

describe('readCameraEvent', () => {
  it("prefers Android's raw value to its display text", () => {
    const code = readCameraEvent({ type: 'qr', data: 'Attic maple-syrup-7', raw: WIFI_CODE });

    expect(code).toEqual({ symbology: 'qr', raw: WIFI_CODE });
  });

  it.each([undefined, null, 'null', ''])('uses data when raw is %p', (raw) => {
    expect(readCameraEvent({ type: 'qr', data: 'hello', raw })?.raw).toBe('hello');
  });

  it.each([
    { type: 32, symbology: 'ean13' },
    { type: 64, symbology: 'ean8' },
    { type: 256, symbology: 'qr' },
    { type: 1024, symbology: 'upc_e' },
    { type: 'org.iso.PDF417', symbology: 'pdf417' },
    { type: 'org.iso.Code39', symbology: 'code39' },
  ])('names the native type $type $symbology', ({ type, symbology }) => {
    expect(readCameraEvent({ type, data: '1234' })?.symbology).toBe(symbology);
  });

  it.each([
    { source: 'iOS', type: 'ean13', data: '086420975319' },
    { source: 'Android', type: 'upc_a', data: '086420975319' },
    { source: "Android's gallery", type: 512, data: '086420975319' },
    { source: 'a browser', type: 'ean13', data: '0086420975319' },
  ])('gives a UPC-A from $source one spelling', (event) => {
    expect(readCameraEvent(event)).toEqual({ symbology: 'upc_a', raw: '086420975319' });
  });

  it('ignores an event without content', () => {
    expect(readCameraEvent({ type: 'qr', data: 'null', raw: 'null' })).toBeNull();
  });

  it('ignores an unknown numeric type', () => {
    expect(readCameraEvent({ type: -1, data: 'hello' })).toBeNull();
  });
});
