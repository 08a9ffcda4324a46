import type { people as english } from '@/lib/i18n/en/people';

export const people: typeof english = {
  title: 'Personen',
  person: 'Person',
  editingHint:
    'Korrigieren Sie Namen oder ergänzen Sie Angaben für die Praxis. Zwei Personen führen Sie zusammen, indem Sie einer den Namen der anderen geben.',
  emptyTitle: 'Noch keine Personen',
  emptyMessage:
    'Legen Sie sich oder Ihre Familie jetzt an, oder geben Sie beim Eintragen eines Stichs einen Namen ein.',
  add: 'Person hinzufügen',
  unnamed: 'Ohne Namen',
  addName: 'Namen angeben',
  editHint: 'Öffnet diese Person zum Bearbeiten',
  nameRequiredHint: 'Die Angaben unten lassen sich nur mit einem Namen speichern.',
  nameHint_one: 'Der Name gilt für den Eintrag dieser Person.',
  nameHint_other: 'Der Name gilt für die {{count}} Einträge dieser Person.',
  isDefault: 'Standard\u00adperson',
  isDefaultHint: 'Bei jedem neuen Stich vorgewählt',
  reportSection: 'Für das PDF (optional)',
  birthDate: 'Geburtsdatum',
  addBirthDate: 'Datum angeben',
  clearBirthDate: 'Geburtsdatum löschen',
  vaccination: 'FSME-Impfung',
  vaccinationStatuses: {
    none: 'Keine',
    incomplete: 'Unvoll\u00adständig',
    complete: 'Vollständig',
  },
  lastDoseYear: 'Jahr der letzten Dosis',
  merge: {
    title: 'Mit {{name}} zusammen\u00adführen?',
    message:
      'Das lässt sich nicht rückgängig machen. {{name}} steht schon in Ihrem Tagebuch. Alle Stiche und Arztbesuche beider gehören dann zu {{name}}, und hier gemachte Angaben ersetzen die bisherigen.',
    confirm: 'Zusammen\u00adführen',
  },
  delete: {
    action: 'Person löschen',
    title: 'Diese Person löschen?',
    message:
      'Die Angaben und Arztbesuche dieser Person werden gelöscht. Das lässt sich nicht rückgängig machen.',
    error: 'Die Person konnte nicht gelöscht werden. Bitte versuchen Sie es erneut.',
  },
};
