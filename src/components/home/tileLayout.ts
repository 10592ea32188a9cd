import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/spacing';
import type { TextVariant } from '../../theme/typography';

export const TILE_GAP = 10;
/** "Clap/Whistle" at a font scale of 1. */
const LONGEST_WORD_WIDTH = 88;
const TILE_BORDERS_WIDTH = 2;

export interface TileLayout {
  iconSize: number;
  /** Around the icon. */
  padding: number;
  nameVariant: TextVariant;
  captionVariant: TextVariant;
}

const SMALL_TEXT = { nameVariant: 'smallLabel', captionVariant: 'caption' } as const;
const LARGE_TEXT = { nameVariant: 'heading', captionVariant: 'subtitle' } as const;

const LAYOUTS = {
  compact: { iconSize: 30, padding: SPACING.sm, ...SMALL_TEXT },
  regular: { iconSize: 40, padding: SPACING.md, ...SMALL_TEXT },
  featured: { iconSize: 56, padding: SPACING.lg, ...SMALL_TEXT, nameVariant: 'heading' },
  tablet: { iconSize: 60, padding: SPACING.xl, ...LARGE_TEXT },
  tabletFeatured: { iconSize: 84, padding: SPACING.xl, ...LARGE_TEXT, nameVariant: 'title' },
} satisfies Record<string, TileLayout>;

interface GridLayout {
  columnCount: number;
  tile: TileLayout;
  featuredTile: TileLayout;
}

/** The roomiest layout of two columns in which no name breaks, or else one column. */
export function getGridLayout(
  screenWidth: number,
  fontScale: number,
  isLargeScreen: boolean,
): GridLayout {
  const tileWidth = (Math.min(screenWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg - TILE_GAP) / 2;
  const fitsNames = ({ iconSize, padding }: TileLayout): boolean =>
    TILE_BORDERS_WIDTH + iconSize + 2 * padding + LONGEST_WORD_WIDTH * fontScale < tileWidth;

  if (isLargeScreen) {
    return { columnCount: 2, tile: LAYOUTS.tablet, featuredTile: LAYOUTS.tabletFeatured };
  }
  const tile = [LAYOUTS.regular, LAYOUTS.compact].find(fitsNames);
  return tile
    ? { columnCount: 2, tile, featuredTile: LAYOUTS.featured }
    : { columnCount: 1, tile: LAYOUTS.regular, featuredTile: LAYOUTS.regular };
}
