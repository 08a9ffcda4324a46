function normalizeWord(text: string): string {
  return text.normalize('NFC').replace(/\s/g, '').toLowerCase();
}

/** Ignores case and whitespace, which autocapitalisation and autocorrection change. */
export function matchesConfirmationWord(typedText: string, expectedWord: string): boolean {
  return normalizeWord(typedText) === normalizeWord(expectedWord);
}
