import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

const DELIMITERS = [',', ';', '\t'];

interface Table {
  header: string[];
  headerIndex: number;
  records: string[][];
}

function normalizeColumnName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** The header is the first row that has all `requiredColumns`, and it determines the delimiter. */
function parseTable(text: string, requiredColumns: string[]): Table | null {
  for (const delimiter of DELIMITERS) {
    const records = parse(text, {
      delimiter,
      bom: true,
      ltrim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
    });
    for (const [headerIndex, cells] of records.entries()) {
      const header = cells.map(normalizeColumnName);
      // With a single column, a comma or semicolon is part of the value.
      const isDelimiterPlausible = header.length > 1 || delimiter === '\t';
      if (isDelimiterPlausible && requiredColumns.every((column) => header.includes(column))) {
        return { header, headerIndex, records };
      }
    }
  }
  return null;
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/**
 * Returns the non-empty rows below the header. `rowSchema` receives the cells with their trailing
 * spaces. An error names the row as a spreadsheet numbers it.
 */
export function readCsvRows<Row>(
  path: string,
  requiredColumns: string[],
  rowSchema: z.ZodType<Row>,
): Row[] {
  const table = parseTable(readFileSync(path, 'utf8'), requiredColumns);
  if (table === null) {
    throw new Error(`${path}: expected UTF-8 CSV with the columns ${requiredColumns.join(', ')}`);
  }
  const { header, headerIndex, records } = table;

  return records.flatMap((cells, index) => {
    if (index <= headerIndex || cells.every(isBlank)) {
      return [];
    }
    const rowName = `${path}, row ${index + 1}`;
    if (!cells.slice(header.length).every(isBlank)) {
      throw new Error(`${rowName}: found ${cells.length} values for ${header.length} columns`);
    }
    const row = Object.fromEntries(
      header.map((column, columnIndex) => [column, cells[columnIndex] ?? '']),
    );
    const result = rowSchema.safeParse(row);
    if (!result.success) {
      const causes = result.error.issues.map((issue) => {
        const column = String(issue.path[0]);
        return `${column} is "${row[column] ?? ''}", ${issue.message}`;
      });
      throw new Error(`${rowName}: ${causes.join('; ')}`);
    }
    return [result.data];
  });
}
