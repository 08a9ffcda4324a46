import type { camera as english } from '@/lib/i18n/en/camera';

export const camera: typeof english = {
  title: 'Lupenkamera',
  invert: 'Invertieren',
  torch: 'Licht',
  shutter: 'Foto aufnehmen',
  zoom: 'Zoom',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  distanceHint: 'Etwa 20\u00a0cm Abstand halten und zoomen',
  trueColorsHint: 'Fotos bleiben farbgetreu',
  captureFailed: 'Die Aufnahme hat nicht geklappt. Bitte versuchen Sie es erneut.',
  timer: {
    switch: 'Selbstauslöser, {{seconds}} Sekunden',
    duration: '{{seconds}}\u00a0s',
    start: 'Foto in {{seconds}} Sekunden aufnehmen',
    stop: 'Selbstauslöser stoppen',
    hint: 'Vibriert jede Sekunde und zweimal nach dem Foto',
  },
  permission: {
    title: 'Kleine Zecken besser sehen',
    message: 'Tickmark braucht die Kamera, um die Haut aus der Nähe zu zeigen.',
    contrast: 'Invertierte Farben heben winzige Nymphen hervor',
    zoom: 'Zoom und Licht helfen dabei',
    privacy: 'Fotos bleiben auf dem Gerät',
    action: 'Weiter',
  },
  denied: {
    title: 'Kein Zugriff auf die Kamera',
    message:
      'Tickmark braucht die Kamera, um die Haut zu zeigen und Stiche zu fotografieren. Sie können das in den System\u00adeinstellungen erlauben.',
    returnToForm: 'Zurück zum Eintrag',
    saveFirst:
      'Gehen Sie zuerst zurück und speichern Sie Ihren Eintrag. Wenn Sie den Zugriff erlauben, startet die App eventuell neu.',
  },
  unavailable: {
    title: 'Die Kamera startet nicht',
    message:
      'Vielleicht nutzt eine andere App sie gerade. Schließen Sie diese und versuchen Sie es erneut.',
  },
  review: {
    title: 'Ihr Foto',
    photo: 'Das Foto zum Prüfen',
    trueColors: 'In den echten Farben',
    usePhoto: 'Verwenden',
    retake: 'Wiederholen',
    analyse: 'Analysieren',
  },
  discard: {
    title: 'Foto verwerfen?',
    message: 'Es ist nicht gespeichert und geht dabei verloren.',
    cancel: 'Foto behalten',
  },
  replace: {
    title: 'Voriges Foto ersetzen?',
    message: 'Es ist nicht gespeichert und geht mit seinem Ergebnis verloren.',
    confirm: 'Ersetzen',
  },
  save: {
    title: 'Zu einem Stich speichern',
    action: 'Zu einem Stich speichern',
    newBiteHint: 'Tragen Sie einen neuen Stich mit diesem Foto ein.',
    failed:
      'Nicht gespeichert. Das Foto ist noch da. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
  photoLimitReached: {
    title: 'Dieser Stich hat schon {{maxCount}} Fotos',
    message:
      'Ihr Foto ist noch da. Speichern Sie es in einer neuen Kontrolle, um den Verlauf festzuhalten.',
    addCheckIn: 'Neue Kontrolle mit Foto',
  },
};
