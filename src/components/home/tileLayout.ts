import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/spacing';
import type { TextVariant } from '../../theme/typography';

export const TILE_GAP = 10;
/** "Clap/Whistle" at a font scale of 1, with a margin. */
const LONGEST_WORD_WIDTH = 92;
const TILE_BORDERS_WIDTH = 2;

export interface TileLayout {
  iconSize: number;
  /** Around the icon. */
  padding: number;
  nameVariant: TextVariant;
  captionVariant: TextVariant;
}

interface GridLayout {
  columnCount: number;
  tile: TileLayout;
  featuredTile: TileLayout;
}

const PHONE_TILE: TileLayout = {
  iconSize: 40,
  padding: SPACING.md,
  nameVariant: 'smallLabel',
  captionVariant: 'caption',
};
const TABLET_TILE: TileLayout = {
  iconSize: 60,
  padding: SPACING.xl,
  nameVariant: 'heading',
  captionVariant: 'subtitle',
};

const GRID_LAYOUTS = {
  tablet: {
    columnCount: 2,
    tile: TABLET_TILE,
    featuredTile: { ...TABLET_TILE, iconSize: 84, nameVariant: 'title' },
  },
  regular: {
    columnCount: 2,
    tile: PHONE_TILE,
    featuredTile: { ...PHONE_TILE, iconSize: 56, padding: SPACING.lg, nameVariant: 'heading' },
  },
  compact: {
    columnCount: 2,
    tile: { ...PHONE_TILE, iconSize: 28, padding: SPACING.sm },
    featuredTile: { ...PHONE_TILE, nameVariant: 'heading' },
  },
  list: { columnCount: 1, tile: PHONE_TILE, featuredTile: PHONE_TILE },
} satisfies Record<string, GridLayout>;

/** The largest layout of two columns in which no name breaks, or else one column. */
export function getGridLayout(
  screenWidth: number,
  fontScale: number,
  isLargeScreen: boolean,
): GridLayout {
  const { tablet, regular, compact, list } = GRID_LAYOUTS;
  const tileWidth = (Math.min(screenWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg - TILE_GAP) / 2;
  const fitsNames = ({ tile: { iconSize, padding } }: GridLayout): boolean =>
    TILE_BORDERS_WIDTH + iconSize + 2 * padding + LONGEST_WORD_WIDTH * fontScale <= tileWidth;
  return isLargeScreen ? tablet : ([regular, compact].find(fitsNames) ?? list);
}
