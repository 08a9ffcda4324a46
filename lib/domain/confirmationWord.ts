function normalizeWord(text: string): string {
  return text.normalize('NFC').replace(/\s/g, '').toLowerCase().replace(/ö/g, 'oe');
}

/** Ignores case and whitespace, which a keyboard changes, and accepts "oe" for "ö". */
export function matchesConfirmationWord(typedText: string, expectedWord: string): boolean {
  return normalizeWord(typedText) === normalizeWord(expectedWord);
}
