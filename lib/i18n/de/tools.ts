import type { tools as english } from '@/lib/i18n/en/tools';

export const tools: typeof english = {
  subtitle: 'Für Wald, Wiese und Garten.',
  risk: {
    title: 'Risiko-Check',
    summary: 'Prüfen Sie das FSME-Risiko hier oder für einen Ort in Deutschland.',
    action: 'Ort prüfen',
  },
  camera: {
    title: 'Lupenkamera',
    summary: 'Finden Sie winzige Zecken mit Zoom und invertierten Farben.',
    action: 'Kamera öffnen',
  },
  analyse: {
    title: 'Analyse',
    summary: 'Lassen Sie einschätzen, ob ein Foto eine Zecke zeigt.',
    action: 'Foto auswählen',
  },
  privacy: {
    title: 'Alles funktioniert offline',
    message: 'Fotos und Standort bleiben auf diesem Gerät.',
  },
};
