import { PBXFileReference, XcodeProject, type PBXBuildFile } from '@bacons/xcode';
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { SOUND_IDS } from '../../src/models/settings';

const FONT_DIRECTORY = 'src/assets/typeface/fonts';
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-icons/fonts';

function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => pattern.test(relativePath))
    .map(relativePath => path.resolve(directory, relativePath));
}

function getFilePaths(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles
    .map(buildFile => buildFile.props.fileRef)
    .filter(PBXFileReference.is)
    .map(fileReference => fileReference.getRealPath());
}

const project = XcodeProject.open(path.resolve('ios/Lapwing.xcodeproj/project.pbxproj'));
const target = project.rootObject.getMainAppTarget('ios');
assert(target, 'The Xcode project has no iOS application target');
const sourcePaths = getFilePaths(target.getSourcesBuildPhase().props.files);
const resourcePaths = getFilePaths(target.getResourcesBuildPhase().props.files);

describe('Xcode target', () => {
  test('compiles exactly the source files in ios/Lapwing', () => {
    expect(new Set(sourcePaths)).toEqual(new Set(findFiles('ios/Lapwing', /\.(mm|swift)$/)));
  });

  test.each(SOUND_IDS)('bundles the %s sound', soundId => {
    expect(resourcePaths).toContain(path.resolve(`src/assets/sounds/raw/${soundId}.wav`));
  });

  test('bundles the silence that keeps the app running', () => {
    expect(resourcePaths).toContain(path.resolve('ios/Lapwing/Modules/silence.wav'));
  });

  test("enables background audio and native-stack's statusBarStyle", () => {
    expect(target.getDefaultConfiguration().getInfoPlist()).toMatchObject({
      UIBackgroundModes: ['audio'],
      UIViewControllerBasedStatusBarAppearance: true,
    });
  });

  test('bundles every font', () => {
    const fontPaths = resourcePaths.filter(resourcePath => resourcePath.endsWith('.ttf'));

    expect(new Set(fontPaths)).toEqual(new Set(findFiles(FONT_DIRECTORY, /\.ttf$/)));
  });

  test('references no missing resource', () => {
    expect(resourcePaths.filter(resourcePath => !existsSync(resourcePath))).toEqual([]);
  });

  test('lists the text and icon fonts in UIAppFonts', () => {
    const expectedFileNames = [FONT_DIRECTORY, ICON_FONT_DIRECTORY]
      .flatMap(directory => findFiles(directory, /\.ttf$/))
      .map(fontPath => path.basename(fontPath));

    const infoPlist = target.getDefaultConfiguration().getInfoPlist();

    expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set(expectedFileNames));
  });
});
