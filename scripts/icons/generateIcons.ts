import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import {
  renderCircle,
  renderForeground,
  renderOpaqueSquare,
  renderSilhouette,
  resizeCanvas,
  type LogoRenderer,
} from './renderLogo';

interface Icon {
  render: LogoRenderer;
  /** The size of the logo's view box, which includes a margin around the bird. */
  logoSizeDp: number;
  canvasSizeDp: number;
}

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_ICONS: Record<string, Icon> = {
  'mipmap/ic_launcher': { render: renderCircle, logoSizeDp: 44, canvasSizeDp: 48 },
  'mipmap/ic_launcher_foreground': { render: renderForeground, logoSizeDp: 72, canvasSizeDp: 108 },
  'mipmap/ic_launcher_monochrome': { render: renderSilhouette, logoSizeDp: 72, canvasSizeDp: 108 },
  'drawable/ic_notification': { render: renderSilhouette, logoSizeDp: 32, canvasSizeDp: 24 },
  'drawable/launch_logo': { render: renderForeground, logoSizeDp: 192, canvasSizeDp: 288 },
};

const IOS_CATALOG_DIRECTORY = 'ios/Lapwing/Images.xcassets';
const IOS_SCALES = [2, 3];
const IOS_APP_ICON: Icon = { render: renderOpaqueSquare, logoSizeDp: 1024, canvasSizeDp: 1024 };
const IOS_LAUNCH_LOGO: Icon = { render: renderForeground, logoSizeDp: 192, canvasSizeDp: 192 };

async function writeIcon(icon: Icon, scale: number, outputPath: string): Promise<void> {
  const logoSizePx = icon.logoSizeDp * scale;
  const logo = await icon.render(logoSizePx);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await resizeCanvas(logo, logoSizePx, icon.canvasSizeDp * scale)
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
  console.log(outputPath);
}

async function writeAndroidIcons(): Promise<void> {
  for (const [resourceId, icon] of Object.entries(ANDROID_ICONS)) {
    const [resourceType, resourceName] = resourceId.split('/');
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
      const outputDirectory = `${ANDROID_RESOURCE_DIRECTORY}/${resourceType}-${density}`;
      await writeIcon(icon, scale, `${outputDirectory}/${resourceName}.png`);
    }
  }
}

async function writeIosIcons(): Promise<void> {
  await writeIcon(IOS_APP_ICON, 1, `${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
  for (const scale of IOS_SCALES) {
    const outputPath = `${IOS_CATALOG_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
    await writeIcon(IOS_LAUNCH_LOGO, scale, outputPath);
  }
}

writeAndroidIcons().then(writeIosIcons);
