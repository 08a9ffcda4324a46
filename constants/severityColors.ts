/** The same in both themes, with a dark digit. */
export const SEVERITY_FILLS = { 1: '#F3DA57', 2: '#F5A04A', 3: '#FF7F73' } as const;
export const SEVERITY_TEXT_COLOR = '#24140A';
