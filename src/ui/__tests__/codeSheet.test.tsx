import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@/testing/renderApp';
import { detectCode, press } from '@/testing/userActions';

const LINK = 'https://example.com/menu?table=12';
const WIFI = 'WIFI:T:WPA;S:Cafe\\;Net;P:pa55word;;';

async function showCode(raw: string) {
  const app = await renderApp();
  await detectCode(raw);
  return app;
}

describe('link', () => {
  it('check 2: opens from Open', async () => {
    const app = await showCode(LINK);
    expect(app.linkOpener.openUrl).not.toHaveBeenCalled();
    await press('Open');

    expect(app.linkOpener.openUrl).toHaveBeenCalledWith(LINK);
  });

  it('check 2: copies from Copy', async () => {
    const app = await showCode(LINK);
    await press('Copy');

    expect(app.clipboard.content).toBe(LINK);
  });

  it('is titled with the real host', async () => {
    await showCode('https://bank.example.com@other.example.net/login');

    expect(screen.getByRole('heading', { name: 'other.example.net' })).toBeOnTheScreen();
  });

  it.each([
    ['http://example.net/', /isn't encrypted/],
    ['https://bank.example.com@other.example.net/', /another name before its real address/],
    ['https://xn--bnk-6cd.example/', /special letters/],
    ['https://192.0.2.10/pay', /numbered \(IP\) address/],
  ])('warns about %s', async (url, expectedWarning) => {
    await showCode(url);

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it('has no Open button for a script', async () => {
    await showCode('javascript:alert(1)');

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });
});

describe('Wi-Fi', () => {
  it.each([WIFI, WIFI.replace('\\', '\\\\')])('check 3: shows the network of %s', async (raw) => {
    await showCode(raw);

    expect(screen.getByRole('heading', { name: 'Cafe;Net' })).toBeOnTheScreen();
    expect(screen.getByText('WPA')).toBeOnTheScreen();
  });

  it('check 3: confirms a join and leaves the clipboard alone', async () => {
    const app = await showCode(WIFI);
    await press('Join');

    expect(screen.getByText('Joined Cafe;Net')).toBeOnTheScreen();
    expect(app.clipboard.content).toBe('');
  });

  it('check 3: copies the password when the join fails', async () => {
    const app = await showCode(WIFI);
    app.wifiConnector.joinNetwork.mockResolvedValue('failed');
    await press('Join');

    expect(screen.getByText("Couldn't join. Password copied")).toBeOnTheScreen();
    expect(app.clipboard.content).toBe('pa55word');
  });

  it('mentions no password when an open network fails', async () => {
    const app = await showCode('WIFI:S:Library;;');
    app.wifiConnector.joinNetwork.mockResolvedValue('failed');
    await press('Join');

    expect(screen.getByText("Couldn't join.")).toBeOnTheScreen();
  });

  it('offers the Wi-Fi settings when the network is only added', async () => {
    const app = await showCode(WIFI);
    app.wifiConnector.joinNetwork.mockResolvedValue('added');
    await press('Join');
    await press('Open Wi-Fi settings');

    expect(screen.getByText('Network added')).toBeOnTheScreen();
    expect(app.linkOpener.openWifiSettings).toHaveBeenCalled();
  });

  it('reveals the stored password on request after a restart', async () => {
    await restartApp(await showCode(WIFI), { initialUrl: '/history' });
    await press(/^Cafe;Net/);
    expect(screen.queryByText('pa55word')).toBeNull();
    await press('Show password');

    expect(screen.getByText('pa55word')).toBeOnTheScreen();
  });
});

describe('secrets', () => {
  it.each([
    'WIFI:T:WPA;S:Cafe;P:SECRET234;;',
    'WIFI:T:WPA;P:SECRET234;;',
    ' wifi:S:Cafe;P:SECRET234',
    'WIFI:S:Cafe;P:first;SECRET234;P:SECRET234;;',
    'otpauth://totp/Demo:user?secret=SECRET234&issuer=Demo',
    'otpauth:/totp?secret=SECRET234',
    'otpauth-migration://offline?data=SECRET234',
    'https://user:SECRET234@example.com/',
  ])('keeps the secret of %j in the secure store only', async (raw) => {
    const { stores, services } = await showCode(raw);
    const requests = Object.values(services).map((method) => method.mock.calls);
    const unprotectedData = [
      [...stores.keyValueStore.items],
      [...stores.fileStore.files],
      requests,
    ];

    expect(JSON.stringify(unprotectedData)).not.toContain('SECRET234');
    expect([...stores.secretStore.secrets.values()]).toEqual([raw]);
  });
});

describe('fields', () => {
  const contact = 'MECARD:N:Fixture,Sam;TEL:+1 202 555 0107;EMAIL:sam@example.com;;';

  it.each([
    [contact, /^Phone/, 'tel:+12025550107'],
    [contact, /^Email/, 'mailto:sam@example.com'],
    ['MATMSG:TO:box@example.org;SUB:Seats 2;;', /^To/, 'mailto:box@example.org?subject=Seats%202'],
    ['MECARD:N:Fixture;TEL:*21*12025550110#;;', /^Phone/, 'tel:2112025550110'],
  ])('opens a field of %s', async (raw, fieldName, expectedUrl) => {
    const app = await showCode(raw);
    await press(fieldName, 'link');

    expect(app.linkOpener.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('shares a contact as readable text', async () => {
    const app = await showCode(contact);
    await press('Share');

    expect(app.shareSheet.shareText).toHaveBeenCalledWith(
      'Sam Fixture\nPhone: +1 202 555 0107\nEmail: sam@example.com',
    );
  });

  it('drafts a text message', async () => {
    const app = await showCode('SMSTO:+12025550111:On my way');
    await press(/^To/, 'link');

    expect(app.linkOpener.openMessageDraft).toHaveBeenCalledWith('+12025550111', 'On my way');
  });

  it('shows the date of an all-day event without a time', async () => {
    await showCode('BEGIN:VEVENT\nSUMMARY:Open day\nDTSTART;VALUE=DATE:20270612\nEND:VEVENT');

    expect(screen.getByText('Sat, June 12, 2027')).toBeOnTheScreen();
  });

  it('says so when no app opens a place', async () => {
    const app = await showCode('geo:-12.5,130.25');
    app.linkOpener.openMap.mockRejectedValue(new Error('No activity found'));
    await press(/^Coordinates/, 'link');

    expect(screen.getByText('No app on this phone can open that.')).toBeOnTheScreen();
  });
});
