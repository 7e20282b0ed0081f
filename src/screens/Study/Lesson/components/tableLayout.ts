const CELL_PADDING_CHARACTERS = 2;
/** A column is never so narrow that its longest cell wraps to more lines than this. */
const MAX_CELL_LINE_COUNT = 5;

function getMaxCellLength(cellTexts: string[]): number {
  return Math.max(...cellTexts.map((text) => text.length));
}

function getMinColumnLength(cellTexts: string[]): number {
  const wordLengths = cellTexts.flatMap((text) => text.split(' ')).map((word) => word.length);
  const wrappedLength = getMaxCellLength(cellTexts) / MAX_CELL_LINE_COUNT;
  return CELL_PADDING_CHARACTERS + Math.max(wrappedLength, ...wordLengths);
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Returns each column's width in characters, or null when the columns of `rows` do not
 * fit side by side in `lineLength` characters.
 */
export function getColumnLengths(rows: string[][], lineLength: number): number[] | null {
  const columns = (rows[0] ?? []).map((_, index) => rows.map((row) => row[index] ?? ''));
  const spareLength = lineLength - sumValues(columns.map(getMinColumnLength));
  if (spareLength < 0) return null;

  const totalWeight = sumValues(columns.map(getMaxCellLength));
  return columns.map(
    (column) => getMinColumnLength(column) + (spareLength * getMaxCellLength(column)) / totalWeight,
  );
}
