import Papa from 'papaparse';

/** Without it, Excel reads the file in the system's code page and garbles Indic text. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's default pattern misses a formula in a cell of several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns `rows` as a CSV file in which a spreadsheet runs no cell as a formula. */
export function formatCsv(rows: (string | number | null | undefined)[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
