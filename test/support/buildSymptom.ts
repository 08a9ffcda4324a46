export function buildSymptom(code, severity = 1, rashDiameterCm = null) {
  return { code, severity, rashDiameterCm, temperatureCelsius: null, otherText: null };
}
