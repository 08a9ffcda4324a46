const SOFT_HYPHEN = '\u00ad';

/** Soft hyphens serve narrow screens. Speech and the PDF's searchable text need whole words. */
export function removeSoftHyphens(text: string): string {
  return text.replaceAll(SOFT_HYPHEN, '');
}
