import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

import { fitColumns, type ColumnLayout } from './fitColumns';

const ROW_HEIGHT = 42;
const STACKED_NAME_HEIGHT = 28;
const STACKED_CELL_HEIGHT = 30;
const MIN_COLUMN_WIDTH = 44;

/** Names and cells are separate views with aligned rows, so their heights cannot follow the text. */
interface GridLayout extends ColumnLayout {
  headerHeight: number;
  rowHeight: number;
  nameHeight: number;
  cellHeight: number;
}

/** `isStacked` puts each name above its cells. */
export function getGridLayout(
  viewportWidth: number,
  fontScale: number,
  isStacked: boolean,
): GridLayout {
  const scale = Math.min(fontScale, MAX_FIXED_FONT_SCALE);
  const nameHeight = (isStacked ? STACKED_NAME_HEIGHT : ROW_HEIGHT) * scale;
  const cellHeight = (isStacked ? STACKED_CELL_HEIGHT : ROW_HEIGHT) * scale;
  return {
    headerHeight: ROW_HEIGHT * scale,
    rowHeight: isStacked ? nameHeight + cellHeight : cellHeight,
    nameHeight,
    cellHeight,
    ...fitColumns(viewportWidth, MIN_COLUMN_WIDTH * scale),
  };
}
