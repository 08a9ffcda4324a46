import type { report as english } from '@/lib/i18n/en/report';

export const report: typeof english = {
  title: 'Zeckenstich-Bericht',
  fileName: 'Zeckenstich-Bericht',
  generatedOn: 'Erstellt am {{date}}',
  disclaimer: 'Eigene Angaben, keine Diagnose',
  origin: 'Dieser Bericht enthält eigene Angaben aus der App Tickmark und ist keine Diagnose.',
  levelRule:
    'Die Stufen folgen einer festen Regel. „Ärztlich abklären“: mindestens mittleres Fieber, eine größer werdende Rötung ab {{diameter}}, Nackensteifigkeit, Gesichtslähmung oder starke Beschwerden jeder Art. „Beschwerden“: alle übrigen. Die Stärke ist selbst eingeschätzt.',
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
    daysAgo_zero: 'heute',
    daysAgo_one: 'gestern',
    daysAgo_other: 'vor {{count}} Tagen',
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
    title: 'Stich und Entfernung',
    tickIntact: 'Vollständig entfernt',
    analysis: 'Bildanalyse (automatische Schätzung)',
    analysisResult: '{{label}}, Konfidenz {{percent}}\u00a0%, {{date}}',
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
    introduction: 'Jeder Stich auf einen Blick, mit Kontrollen, Notizen und bis zu sechs Fotos.',
    exportPdf: 'PDF teilen',
    generatePdf: 'PDF erstellen',
    scope: 'Umfang',
    scopes: { bite: 'Ein Stich', person: 'Eine Person', all: 'Alle Stiche' },
    totals: {
      bites_one: 'Stich',
      bites_other: 'Stiche',
      persons_one: 'Person',
      persons_other: 'Personen',
      checkIns_one: 'Kontrolle',
      checkIns_other: 'Kontrollen',
    },
    privacy:
      'Das PDF entsteht auf diesem Gerät und enthält Gesundheitsdaten. Sie entscheiden, wer es erhält.',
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
