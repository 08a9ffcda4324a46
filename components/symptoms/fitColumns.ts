export interface ColumnLayout {
  columnWidth: number;
  /** 0 before the first layout. */
  visibleColumnCount: number;
}

/** Fills `viewportWidth` with whole columns, because a clipped "11 Jun" reads as "1 Jun". */
export function fitColumns(viewportWidth: number, minColumnWidth: number): ColumnLayout {
  const visibleColumnCount = Math.floor(viewportWidth / minColumnWidth);
  return {
    columnWidth: visibleColumnCount > 0 ? viewportWidth / visibleColumnCount : minColumnWidth,
    visibleColumnCount,
  };
}
