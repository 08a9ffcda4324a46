function buildPosition(lat, lon) {
  return { lat, lon, accuracyMeters: 12, isApproximate: false };
}

/** In the designated Ortenaukreis. */
export const GENGENBACH = buildPosition(48.4044, 8.0152);
/** An undesignated city that is a hole in the designated rural district of the same name. */
export const HEILBRONN = buildPosition(49.1427, 9.2109);
/** In the city of Heilbronn, with an accuracy that reaches into the rural district. */
export const HEILBRONN_BORDER = { ...buildPosition(49.135, 9.262), accuracyMeters: 2000 };
export const BERLIN = buildPosition(52.52, 13.405);
export const PARIS = buildPosition(48.8566, 2.3522);
