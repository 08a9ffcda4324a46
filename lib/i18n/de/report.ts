import type { report as english } from '@/lib/i18n/en/report';

export const report: typeof english = {
  title: 'Zeckenstich-Bericht',
  fileName: 'Zeckenstich-Bericht',
  generatedOn: 'Erstellt am {{date}}',
  disclaimer: 'Eigene Angaben, keine Diagnose',
  origin: 'Eigene Angaben aus der App Tickmark. Keine Diagnose.',
  levelRule:
    'Die Stärke ist selbst eingeschätzt. „Ärztlich abklären“ steht für mindestens mittleres Fieber, eine größer werdende Rötung ab {{diameter}}, Nackensteifigkeit, Gesichtslähmung oder starke Beschwerden jeder Art.',
  page: 'Seite',
  unnamedPerson: 'Ohne Namen',
  biteCount_one: '{{count}} Stich',
  biteCount_other: '{{count}} Stiche',
  bitePosition: 'Stich {{number}} von {{total}}',
  biteSite: 'Stichstelle:',
  highestLevel: 'Höchste Stufe',
  neckStiffness: 'Nackensteifigkeit',
  notRecorded: 'Keine Angabe',
  notes: 'Notizen',
  overview: {
    title: 'Übersicht',
    subtitle: 'Jeder Stich folgt in dieser Reihenfolge auf einer neuen Seite.',
    bitten_zero: 'Heute gestochen',
    bitten_one: 'Gestern gestochen',
    bitten_other: 'Vor {{count}} Tagen gestochen',
    found_zero: 'Heute entdeckt',
    found_one: 'Gestern entdeckt',
    found_other: 'Vor {{count}} Tagen entdeckt',
  },
  summary: {
    sinceBite: 'Seit dem Stich',
    sinceFound: 'Seit dem Entdecken',
    dayCount_one: '{{count}} Tag',
    dayCount_other: '{{count}} Tage',
    attachment: 'Saugdauer',
    risk: 'FSME-Risiko am Ort',
    currentSymptoms: 'Aktuelle Beschwerden (letzte Kontrolle)',
    peakDates: '{{count}} Kontrollen, {{firstDate}} bis {{lastDate}}',
    peakIsLatest: 'Erstmals bei der letzten Kontrolle erreicht.',
  },
  fields: {
    tickIntact: 'Vollständig entfernt',
    analysis: 'Fotoanalyse (automatische Schätzung)',
  },
  columns: {
    number: 'Nr.',
    day: 'Tag',
    date: 'Datum',
    level: 'Stufe',
    symptoms: 'Beschwerden und Stärke',
    diameter: 'Rötung Ø',
    latestCheckIn: 'Letzte Kontrolle',
  },
  photos: {
    title: 'Fotos',
    omitted_one: '{{count}} Foto ist nicht enthalten',
    omitted_other: '{{count}} Fotos sind nicht enthalten',
  },
  export: {
    title: 'Export',
    heading: 'Ein Bericht für die Arztpraxis',
    introduction: 'Ein PDF zum Drucken oder Versenden.',
    contents: {
      title: 'Das steht im PDF',
      summary: 'Jeder Stich auf einen Blick',
      checkIns: 'Alle Kontrollen und Notizen',
      photos: 'Bis zu sechs Fotos je Stich',
    },
    exportPdf: 'PDF teilen',
    generatePdf: 'PDF erstellen',
    scope: 'Umfang',
    scopes: { bite: 'Ein Stich', person: 'Eine Person', all: 'Alle Stiche' },
    privacy: {
      title: 'Sie entscheiden, wer es erhält',
      message: 'Das PDF entsteht auf diesem Gerät und enthält Gesundheitsdaten.',
    },
    emptyMessage:
      'Sobald Sie einen Stich eingetragen haben, können Sie hier einen Bericht für die Arztpraxis erstellen.',
    recordBite: 'Stich eintragen',
    progress: {
      photos: 'Foto {{photoNumber}} von {{photoCount}} wird vorbereitet',
      printing: 'Seiten werden erstellt',
    },
    failure: {
      title: 'Das PDF konnte nicht erstellt werden',
      message_one:
        'Ihr Tagebuch ist unverändert. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
      message_other:
        'Prüfen Sie den freien Speicher oder exportieren Sie weniger Stiche auf einmal.',
    },
  },
};
