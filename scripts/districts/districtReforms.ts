// The source geometry is of 2016-01-01. These tables apply the later changes of district borders.

/** The current district id by the 2016 key of a district (5 digits) or a municipality (8 digits). */
const CURRENT_DISTRICT_IDS: Record<string, string> = {
  '03152': '03159',
  '03156': '03159',
  '16056': '16063',
  '06435014': '06415',
  '16063037': '16064',
  '16063102': '16066',
  '16064014': '16061',
  '16070017': '16054',
  '16070046': '16054',
  '16073049': '16072',
  '16073066': '16072',
};

/** Districts whose key did not exist in 2016. */
export const NEW_DISTRICTS = [
  { id: '03159', name: 'Göttingen', isCity: false },
  { id: '06415', name: 'Hanau', isCity: true },
];

export function getCurrentDistrictId(sourceKey: string): string {
  const districtKey = sourceKey.slice(0, 5);
  return CURRENT_DISTRICT_IDS[sourceKey] ?? CURRENT_DISTRICT_IDS[districtKey] ?? districtKey;
}
