import { execFileSync } from 'node:child_process';

import { readApiUrl } from '../readApiUrl';
import { addBackupExclusion } from '../withDocumentsExcludedFromBackup';

function introspectConfig(apiUrl: string) {
  const environment = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
  };
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, ...environment, NODE_ENV: 'production' },
      stdio: 'pipe',
    },
  );
  return JSON.parse(json);
}

describe('a release build', () => {
  const config = introspectConfig('https://api.example.com');
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const application = manifest.application[0].$;

  it("has Siskin's identifiers", () => {
    expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
      'app.siskin.scanner',
      'app.siskin.scanner',
    ]);
  });

  it('has an adaptive and a monochrome icon', () => {
    expect(Object.keys(config.android.adaptiveIcon)).toEqual([
      'foregroundImage',
      'monochromeImage',
      'backgroundColor',
    ]);
  });

  it('has a splash screen', () => {
    expect(ios.infoPlist.UILaunchStoryboardName).toBe('SplashScreen');
  });

  it('may join Wi-Fi networks on iOS', () => {
    expect(ios.entitlements['com.apple.developer.networking.HotspotConfiguration']).toBe(true);
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'says what Siskin does in %s',
    (key) => {
      expect(ios.infoPlist[key]).toMatch(/^Siskin .*codes, products, text and coins/);
    },
  );

  it('has no microphone text on iOS', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('requests only the Android permissions that it uses', () => {
    const permissions = manifest['uses-permission']
      .map(({ $ }: { $: Record<string, string> }) =>
        $['tools:node'] === 'remove' ? '' : $['android:name'],
      )
      .filter(Boolean);

    expect(permissions.sort()).toEqual(
      ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE'].map(
        (name) => `android.permission.${name}`,
      ),
    );
  });

  it('allows no cleartext traffic', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(application['android:usesCleartextTraffic']).toBe('false');
  });

  it('stays out of Android backups', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  it('declares no tracking and no collected data in the privacy manifest', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it("raises AsyncStorage's size limit", () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB' }),
    );
  });
});

describe('the backend address', () => {
  it('is required', () => {
    expect(() => introspectConfig('')).toThrow(/Set EXPO_PUBLIC_API_URL/);
  });

  it('must be https in a release', () => {
    expect(() => readApiUrl('http://192.0.2.1:8787', true)).toThrow(/https address/);
  });

  it('may be http in a development build', () => {
    expect(readApiUrl('http://192.0.2.1:8787', false)).toBe('http://192.0.2.1:8787');
  });
});

it("adds the backup exclusion to the launch method of Expo's AppDelegate", () => {
  const templatePath = require.resolve('expo/package.json').replace('package.json', 'template.tgz');
  const source = execFileSync(
    'tar',
    ['-xzOf', templatePath, 'package/ios/HelloWorld/AppDelegate.swift'],
    { encoding: 'utf8' },
  );

  expect(addBackupExclusion(source)).toMatch(/didFinishLaunching[^}]*isExcludedFromBackup = true/);
});
