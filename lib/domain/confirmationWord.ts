function normalizeWord(text: string): string {
  return text.normalize('NFC').replace(/\s/g, '').toLowerCase();
}

/** Ignores case and spaces, which a phone keyboard changes without being asked. */
export function matchesConfirmationWord(typedText: string, expectedWord: string): boolean {
  return normalizeWord(typedText) === normalizeWord(expectedWord);
}
