import { createCodeScan } from '@/core/scans/newScan';
import { createTestDevice, restartDevice } from '@/testing/scanRepositorySupport';

const SECRET = 'JBSWY3DPEHPK3PXP';

it.each([
  ['a Wi-Fi code', `WIFI:T:WPA;S:Cafe;P:${SECRET};;`],
  ['an unterminated Wi-Fi code', `WIFI:S:Cafe;P:${SECRET}`],
  ['a Wi-Fi code without a network name', `WIFI:T:WPA;P:${SECRET};;`],
  ['a Wi-Fi code inside text', `Join us: wifi:S:Cafe;P:${SECRET};;`],
  ['an authenticator code', `otpauth://totp/Mail:ada?secret=${SECRET}&issuer=Mail`],
  ['an authenticator code without a type', `otpauth://?secret=${SECRET}`],
  ['an authenticator export', `otpauth-migration://offline?data=${SECRET}`],
])('keeps the secret of %s out of the record and the index', async (_name, raw) => {
  const identity = { id: 'a', createdAt: '2026-03-14T09:30:00.000Z' };
  const device = createTestDevice();
  await device.repository.createScan(createCodeScan(identity, { symbology: 'qr', raw }), raw);
  const { keyValueStore } = await restartDevice(device);
  expect([...keyValueStore.items.keys()]).toEqual(
    expect.arrayContaining(['scan:a', 'history-index:1']),
  );
  expect([...keyValueStore.items].join().toUpperCase()).not.toContain(SECRET);
});
