/** A4, in points (1/72 inch). */
export const REPORT_PAGE = { width: 595, height: 842, margin: 40 } as const;
