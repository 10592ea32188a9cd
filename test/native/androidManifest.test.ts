import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';

type Attributes = Record<string, string>;

interface Manifest {
  'uses-permission': Attributes[];
  application: { activity: Attributes; service: Attributes };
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
    expect(manifest.application.service).toMatchObject({
      'android:name': 'app.notifee.core.ForegroundService',
      'android:foregroundServiceType': expect.not.stringContaining('shortService'),
      'tools:replace': 'android:foregroundServiceType',
    });
  });

  test('declares the permission of each foreground service type', () => {
    const serviceTypes = manifest.application.service['android:foregroundServiceType'].split('|');
    const expectedNames = serviceTypes.map(
      type => `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`,
    );

    expect(permissionNames).toEqual(expect.arrayContaining(expectedNames));
  });

  test('does not show the activity over the lock screen unconditionally', () => {
    expect(manifest.application.activity).not.toHaveProperty('android:showWhenLocked');
  });
});
