import { execFileSync } from 'node:child_process';

function generateNativeConfig(environment) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, {
    env: { ...process.env, EXPO_OFFLINE: '1', GOOGLE_MAPS_API_KEY: '', ...environment },
    maxBuffer: 2 ** 24,
  });
  const { extra, _internal } = JSON.parse(output);
  const { android, ios } = _internal.modResults;
  const { manifest } = android.manifest;
  return { extra, infoPlist: ios.infoPlist, manifest, application: manifest.application[0] };
}

function findMapsKey(application) {
  const entry = application['meta-data'].find(({ $ }) => $['android:name'].endsWith('API_KEY'));
  return entry?.$['android:value'];
}

const { extra, infoPlist, manifest, application } = generateNativeConfig();

describe('Info.plist', () => {
  it('allows background location and no background audio', () => {
    expect(infoPlist.UIBackgroundModes).toContain('location');
    expect(infoPlist.UIBackgroundModes).not.toContain('audio');
  });

  it('explains only location, camera and photos, and the network of development builds', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('is dark and portrait', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
    expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  });
});

describe('Android manifest', () => {
  it('requests only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('turns backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('is portrait', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  it('has no Google Maps key by default', () => {
    expect([findMapsKey(application), extra.hasGoogleMapsKey]).toEqual([undefined, false]);
  });

  it('takes the Google Maps key from the environment', () => {
    const config = generateNativeConfig({ GOOGLE_MAPS_API_KEY: 'test-key' });

    expect([findMapsKey(config.application), config.extra.hasGoogleMapsKey]).toEqual([
      'test-key',
      true,
    ]);
  });
});
