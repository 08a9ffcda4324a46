export function normalizePersonName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function isSamePersonName(first: string, second: string): boolean {
  return normalizePersonName(first).toLowerCase() === normalizePersonName(second).toLowerCase();
}
