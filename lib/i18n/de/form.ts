import type { form as english } from '@/lib/i18n/en/form';

export const form: typeof english = {
  date: 'Datum',
  time: 'Uhrzeit',
  invalid: 'Noch nicht gespeichert. Bitte prüfen Sie das markierte Feld.',
  saveFailed:
    'Speichern fehl\u00adgeschlagen. Ihre Eingaben sind noch da. Prüfen Sie den freien Speicher.',
  recordMissing: 'Speichern nicht möglich, weil dieser Eintrag gelöscht wurde.',
  imageUnreadable: 'Noch nicht gespeichert. Ein Bild lässt sich nicht lesen.',
  photoUnreadable:
    'Foto {{number}} lässt sich nicht lesen. Entfernen Sie es oder versuchen Sie es erneut.',
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Eingaben sind noch nicht gespeichert.',
    cancel: 'Weiter bearbeiten',
  },
  validation: {
    bodySiteRequired: 'Tippen Sie die Stelle auf der Figur an oder wählen Sie sie aus der Liste.',
    nameRequired: 'Geben Sie einen Namen ein.',
    nameTooLong: 'Ein Name darf höchstens {{maxNameLength}} Zeichen haben.',
    textTooLong: 'Dieser Text darf höchstens {{maxTextLength}} Zeichen haben.',
    noteTooLong: 'Eine Notiz darf höchstens {{maxNoteLength}} Zeichen haben.',
    timeInFuture: 'Dieser Zeitpunkt liegt in der Zukunft.',
    biteAfterCheckIn: 'Dieser Zeitpunkt kann nicht nach der ersten Kontrolle liegen.',
    removalBeforeBite: 'Das Entfernen kann nicht vor dem Zeitpunkt oben liegen.',
    removalTooLate:
      'Das Entfernen darf höchstens {{maxAttachmentDays}} Tage nach dem Zeitpunkt oben liegen.',
    checkInBeforeBite: 'Eine Kontrolle kann nicht vor ihrem Stich oder ihrer Rötung liegen.',
    tooManyPhotos: 'Das sind zu viele Fotos. Entfernen Sie einige, um zu speichern.',
    diameterNotNumeric: 'Geben Sie nur eine Zahl ein, etwa 3,5, oder lassen Sie das Feld leer.',
    diameterOutOfRange: 'Der Durchmesser muss zwischen 0 und {{maxDiameterCm}} cm liegen.',
    temperatureNotNumeric: 'Geben Sie nur eine Zahl ein, etwa 38,5, oder lassen Sie das Feld leer.',
    temperatureOutOfRange:
      'Die Temperatur muss zwischen {{minTemperature}} und {{maxTemperature}} °C liegen.',
    severityRequired: 'Wählen Sie die Stärke aus.',
    noBiteIncluded: 'Nehmen Sie mindestens eine Stelle auf.',
    yearInvalid: 'Geben Sie ein vier\u00adstelliges Jahr ein oder lassen Sie das Feld leer.',
    doseBeforeBirth: 'Dieses Jahr liegt vor dem Geburtsdatum.',
    otherTextRequired: 'Beschreiben Sie die Beschwerden in wenigen Worten.',
  },
};
