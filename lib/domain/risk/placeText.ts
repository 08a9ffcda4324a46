// The free-text place of a bite. A picked locality is one comma-separated part of it.
import { normalizeName } from './placeNames';
import { loadLocalityPlaces } from './places';

/** Appends `name`, and keeps what the user typed unless that is only the start of `name`. */
export function addPlaceName(placeText: string, name: string): string {
  const typedText = placeText.trim();
  if (name.toLowerCase().startsWith(typedText.toLowerCase())) {
    return name;
  }
  const hasName = ` ${normalizeName(typedText).text} `.includes(` ${normalizeName(name).text} `);
  return hasName ? placeText : `${typedText}, ${name}`;
}

/** Removes each part that is the exact name of a locality in `districtId`. */
export function removeLocalityName(placeText: string, districtId: string | null): string {
  const localityNames = loadLocalityPlaces()
    .filter(({ district }) => district.id === districtId)
    .map(({ locality }) => locality?.name);
  return placeText
    .split(',')
    .filter((part) => !localityNames.includes(part.trim()))
    .join(',')
    .trim();
}
