/** Renders mark.svg to the icons in assets/. Run with `npx tsx dev/icons/writeIcons.ts`. */

import { join } from 'node:path';

import sharp from 'sharp';

const ICON_SIDE = 1024;
const MARK_PATH = join(__dirname, 'mark.svg');
const ASSET_DIRECTORY = join(__dirname, '../../assets');
const ACCENT_COLOUR = '#ffd23f';

/** Keeps the scan corners inside the circle that no Android launcher masks: 66 of 108 units. */
const ADAPTIVE_MARK_SIDE = 680;

const SPLASH_TILE = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIDE}" height="${ICON_SIDE}">
    <rect width="100%" height="100%" rx="22%" fill="${ACCENT_COLOUR}"/>
  </svg>`,
);

async function writeIcons(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await sharp(MARK_PATH)
    .flatten({ background: ACCENT_COLOUR })
    .toFile(join(ASSET_DIRECTORY, 'icon.png'));

  // The mark has its own yellow tile, so that it is visible on a light or a dark splash screen.
  await sharp(SPLASH_TILE)
    .composite([{ input: MARK_PATH }])
    .toFile(join(ASSET_DIRECTORY, 'splash-icon.png'));

  const margin = (ICON_SIDE - ADAPTIVE_MARK_SIDE) / 2;
  const adaptiveMark = sharp(MARK_PATH)
    .resize(ADAPTIVE_MARK_SIDE)
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: '#0000' });
  await adaptiveMark.clone().toFile(join(ASSET_DIRECTORY, 'adaptive-icon.png'));
  await adaptiveMark.clone().greyscale().toFile(join(ASSET_DIRECTORY, 'monochrome-icon.png'));
}

void writeIcons();
