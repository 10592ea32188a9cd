import { TypeScriptParser } from '@react-native/codegen/lib/parsers/typescript/parser';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';

interface ModuleSpec {
  /** The registered name, such as LapwingTimer. */
  moduleName: string;
  /** The name without a prefix, such as Timer. */
  baseName: string;
  methodNames: string[];
  emitterNames: string[];
}

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/lapwing';
const ANDROID_ONLY_MODULES = ['LapwingDeviceAdmin', 'LapwingWatchdog'];
const IOS_ONLY_MODULES = ['LapwingAudioSession', 'LapwingSilentAudio'];

function parseSpec(fileName: string): ModuleSpec {
  const { modules } = new TypeScriptParser().parseFile(`${codegenConfig.jsSrcsDir}/${fileName}`);
  const [[specName, schema]] = Object.entries(modules);
  if (schema.type !== 'NativeModule') {
    throw new Error(`${fileName} is not a native module spec`);
  }
  return {
    moduleName: schema.moduleName,
    baseName: specName.replace(/^Native/, ''),
    methodNames: schema.spec.methods.map(method => method.name),
    emitterNames: schema.spec.eventEmitters.map(event => event.name.replace(/^on/, 'emitOn')),
  };
}

function readKotlinClass(className: string): string {
  const relativePath = readdirSync(KOTLIN_DIRECTORY, { recursive: true, encoding: 'utf8' }).find(
    candidate => path.basename(candidate) === `${className}.kt`,
  );
  if (!relativePath) {
    throw new Error(`${className}.kt is not in ${KOTLIN_DIRECTORY}`);
  }
  return readFileSync(path.join(KOTLIN_DIRECTORY, relativePath), 'utf8');
}

function readObjectiveCClass(className: string): string {
  return readFileSync(`ios/Lapwing/Modules/${className}.mm`, 'utf8');
}

function findEmitterCalls(source: string): Set<string> {
  return new Set(source.match(/\bemitOn\w+/g));
}

const specs = readdirSync(codegenConfig.jsSrcsDir)
  .filter(fileName => fileName.endsWith('.ts'))
  .map(parseSpec);
const androidSpecs = specs.filter(spec => !IOS_ONLY_MODULES.includes(spec.moduleName));
const iosSpecs = specs.filter(spec => !ANDROID_ONLY_MODULES.includes(spec.moduleName));
const hasEvents = (spec: ModuleSpec): boolean => spec.emitterNames.length > 0;

describe('Kotlin modules', () => {
  test.each(androidSpecs)('$moduleName implements every method of its spec', spec => {
    const methodNames = readKotlinClass(`${spec.baseName}Module`).match(/(?<=override fun )\w+/g);

    expect(methodNames).toEqual(expect.arrayContaining(spec.methodNames));
  });

  test.each(androidSpecs.filter(hasEvents))('$moduleName emits every event of its spec', spec => {
    const source = readKotlinClass(`${spec.baseName}Module`);

    expect(findEmitterCalls(source)).toEqual(new Set(spec.emitterNames));
  });

  test.each(androidSpecs)('$moduleName is registered in LapwingPackage', ({ baseName }) => {
    const expectedEntry = `Native${baseName}Spec.NAME to ::${baseName}Module`;

    expect(readKotlinClass('LapwingPackage')).toContain(expectedEntry);
  });
});

test("the watchdog uses the id of notifee's service notification", () => {
  const client = readFileSync('src/modules/notifeeClient.ts', 'utf8');
  const notificationId = client.match(/SERVICE_NOTIFICATION_ID = '(.+)'/)?.[1];

  expect(readKotlinClass('WatchdogNotifications')).toContain(`"${notificationId}".hashCode()`);
});

describe('Objective-C++ modules', () => {
  test.each(iosSpecs)('$moduleName implements every method of its spec', spec => {
    const methodNames = readObjectiveCClass(spec.moduleName).match(/(?<=^- \([\w *]+\))\w+/gm);

    expect(methodNames).toEqual(expect.arrayContaining(spec.methodNames));
  });

  test.each(iosSpecs.filter(hasEvents))('$moduleName emits every event of its spec', spec => {
    const source = readObjectiveCClass(spec.moduleName);

    expect(findEmitterCalls(source)).toEqual(new Set(spec.emitterNames));
  });

  test('codegenConfig registers exactly the iOS modules', () => {
    const expectedEntries = iosSpecs.map(spec => [spec.moduleName, spec.moduleName]);

    expect(codegenConfig.ios.modulesProvider).toEqual(Object.fromEntries(expectedEntries));
  });
});
