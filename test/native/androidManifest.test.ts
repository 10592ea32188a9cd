import { XMLParser } from 'fast-xml-parser';
import { existsSync, readFileSync } from 'node:fs';

type Attributes = Record<string, string>;

interface Receiver {
  'android:name': string;
  'intent-filter': { action: Attributes[] };
}

interface Manifest {
  'uses-permission': Attributes[];
  application: { activity: Attributes; service: Attributes[]; receiver: Receiver[] };
}

function readManifest(sourceSet: 'main' | 'release'): Manifest {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: tagName => tagName === 'uses-permission',
  });
  return parser.parse(readFileSync(`android/app/src/${sourceSet}/AndroidManifest.xml`)).manifest;
}

describe('Android manifest', () => {
  const manifest = readManifest('main');
  const permissionNames = manifest['uses-permission']
    .filter(permission => permission['tools:node'] !== 'remove')
    .map(permission => permission['android:name'].replace('android.permission.', ''));

  test('removes the Internet permission from release builds', () => {
    expect(readManifest('release')['uses-permission']).toContainEqual({
      'android:name': 'android.permission.INTERNET',
      'tools:node': 'remove',
    });
  });

  test("replaces notifee's shortService type", () => {
    expect(manifest.application.service[0]).toMatchObject({
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': expect.not.stringContaining('shortService'),
      'tools:replace': 'android:foregroundServiceType',
    });
  });

  test('declares the permission of each foreground service type', () => {
    const serviceTypes = manifest.application.service.flatMap(service =>
      service['android:foregroundServiceType'].split('|'),
    );
    const expectedNames = serviceTypes.map(
      type => `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`,
    );

    expect(permissionNames).toEqual(expect.arrayContaining(expectedNames));
  });

  test('gives the watchdog only a type that can start from the background', () => {
    expect(manifest.application.service[1]).toMatchObject({
      'android:name': '.watchdog.WatchdogService',
      'android:foregroundServiceType': 'specialUse',
    });
  });

  test('restarts after a boot and an update', () => {
    const { action } = manifest.application.receiver[0]['intent-filter'];

    expect(permissionNames).toContain('RECEIVE_BOOT_COMPLETED');
    expect(action.map(attributes => attributes['android:name'])).toEqual([
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
    ]);
  });

  test("names only those of the app's classes that exist", () => {
    const { activity, service, receiver } = manifest.application;
    const missingNames = [activity, ...service, ...receiver]
      .map(component => component['android:name'])
      .filter(name => name.startsWith('.'))
      .filter(
        name => !existsSync(`android/app/src/main/java/app/lapwing${name.replaceAll('.', '/')}.kt`),
      );

    expect(missingNames).toEqual([]);
  });

  test('does not show the activity over the lock screen unconditionally', () => {
    expect(manifest.application.activity).not.toHaveProperty('android:showWhenLocked');
  });
});
