import type { analysis as english } from '@/lib/i18n/en/analysis';

export const analysis: typeof english = {
  title: 'Analyse',
  source: {
    title: 'Ist das eine Zecke?',
    message: 'Eine scharfe, helle Nahaufnahme gibt einen ersten Anhaltspunkt.',
    crop: 'Foto eng zuschneiden',
    privacy: 'Läuft offline auf dem Gerät',
    limits: 'Kann Zecken übersehen und beurteilt keine Rötung',
    gallery: 'Galerie öffnen',
    camera: 'Kamera öffnen',
  },
  crop: {
    changePhoto: 'Neues Foto',
    title: 'Ausschnitt',
    message: 'Zoomen, bis die Stelle den Kreis füllt.',
    photo: 'Das Foto zum Zuschneiden',
    action: 'Ausschnitt analysieren',
  },
  progress: {
    title: 'Analyse läuft …',
    message: 'Das Foto verlässt Ihr Gerät nicht.',
  },
  labels: {
    unsized_tick: 'Zecke (erwachsen oder Nymphe)',
    adult_tick: 'Erwachsene Zecke',
    nymph: 'Zeckennymphe',
    engorged_tick: 'Vollgesogene Zecke',
    not_tick: 'Keine Zecke erkannt',
    uncertain: 'Nicht eindeutig',
  },
  insights: {
    unsized_tick: 'Das sieht nach einer Zecke aus. Sitzt sie noch fest, entfernen Sie sie sofort.',
    adult_tick:
      'Vor dem Saugen misst eine erwachsene Zecke etwa 2,5 bis 4\u00a0mm. Suchen Sie die Haut nach weiteren ab: Junge Zecken sind viel kleiner.',
    nymph:
      'Nymphen sind junge Zecken. Mit etwa 1 bis 2\u00a0mm sind sie winzig und leicht zu übersehen. Suchen Sie die Haut nach weiteren ab.',
    engorged_tick:
      'Das könnte eine vollgesogene Zecke sein. Sitzt sie noch fest, entfernen Sie sie sofort.\n\nSehen Sie sich die Zecke selbst an. Ist sie prall, hat sie wohl länger gesaugt. Notieren Sie das.',
    not_tick:
      'Das schließt eine Zecke nicht aus: Kleine Zecken sind auf Fotos leicht zu übersehen. Prüfen Sie die Stelle noch einmal mit der Lupenkamera und invertierten Farben.\n\nLesen Sie „Zecke oder Muttermal?“, bevor Sie an etwas ziehen.',
    uncertain:
      'Es kann trotzdem eine Zecke sein. Ein engerer Ausschnitt oder ein Foto aus der Nähe kann helfen.\n\nLesen Sie „Zecke oder Muttermal?“, bevor Sie an etwas ziehen.',
  },
  unusable: {
    message: 'Das Ergebnis ist nicht eindeutig. Eine Zecke bleibt möglich.',
    tipTitle: 'Für das nächste Foto',
    retake: 'Neues Foto',
  },
  defects: {
    blurred: {
      title: 'Das Foto ist unscharf',
      tip: 'Stützen Sie die Hand ab und halten Sie etwas mehr Abstand.',
    },
    tooDark: {
      title: 'Das Foto ist zu dunkel',
      tip: 'Schalten Sie das Licht der Kamera ein und halten Sie die Linse frei.',
    },
    tooBright: {
      title: 'Das Foto ist zu hell',
      tip: 'Schalten Sie das Licht der Kamera aus oder gehen Sie in den Schatten.',
    },
    empty: {
      title: 'Das Foto ist leer',
      tip: 'Halten Sie die Linse frei und richten Sie die Kamera auf die Stelle.',
    },
  },
  image: 'Der analysierte Ausschnitt',
  confidence: {
    title: 'Erkennungs\u00adsicherheit',
    tickTitle: 'Als Zecke erkannt zu',
    percent: '{{percent}}\u00a0%',
    tooLow: 'Zu gering',
    summaries: {
      tick: 'Zu {{percent}}\u00a0% als Zecke erkannt',
      not_tick: 'Erkennung: {{percent}}\u00a0%, eine Zecke bleibt möglich',
      uncertain: 'Kann trotzdem eine Zecke sein',
    },
  },
  disclaimer: 'Keine Diagnose',
  limits: {
    title: 'Die Analyse kann sich irren',
    message:
      'Sie beurteilt keine Rötung und erkennt keine Krankheitserreger. Wenn Sie sich krank fühlen oder eine Rötung größer wird, holen Sie ärztlichen Rat ein.',
  },
  nextSteps: {
    firstAidHint: 'Zecke Schritt für Schritt entfernen',
    chooseTool: 'Was haben Sie zur Hand?',
    inspect: 'Mit der Kamera prüfen',
    inspectHint: 'Invertieren erhöht den Kontrast',
    adjustCrop: 'Ausschnitt ändern',
  },
  sizeQuestion: {
    title: 'Wie groß ist sie?',
    hint: 'Halten Sie das Gerät neben die Zecke und tippen Sie auf die passende Größe. Die Kreise zeigen sie vergrößert.',
    answer: 'Ihre Angabe: {{label}}',
    clear: 'Angabe entfernen',
    answered: 'Größe: Ihre Angabe',
    reported: '{{label}} (Größe laut eigener Angabe)',
  },
  sizes: {
    title: 'Größen\u00advergleich',
    trueSize: 'Etwa 1:1',
    drawing:
      'Eine Nymphe, eine erwachsene Zecke und ein vollgesogenes Weibchen etwa in Originalgröße an einer Millimeterskala. Nymphe und erwachsene Zecke sind zusätzlich vergrößert.',
    hint: 'Ein Foto hat keinen Maßstab. Vergleichen Sie deshalb die echte Zecke mit dieser Zeichnung. Die Kreise zeigen die kleinen vergrößert.',
    nymph: { name: 'Nymphe', length: '1–2\u00a0mm' },
    adult_tick: { name: 'Erwachsen', length: '2,5–4\u00a0mm' },
    engorged_tick: { name: 'Weibchen, voll\u00adgesogen', length: 'etwa 11\u00a0mm' },
  },
  attach: {
    title: 'Zu einem Stich speichern',
    action: 'Speichern',
    newBiteHint: 'Tragen Sie einen neuen Stich mit diesem Ergebnis ein.',
    failed:
      'Nicht gespeichert. Das Ergebnis ist noch da. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
  discard: {
    title: 'Ergebnis verwerfen?',
    message: 'Ein Ergebnis bleibt nur erhalten, wenn Sie es zu einem Stich speichern.',
    cancel: 'Zurück zum Ergebnis',
  },
  discardCapture: {
    title: 'Foto und Ergebnis verwerfen?',
    message: 'Beides bleibt nur erhalten, wenn Sie es zu einem Stich speichern.',
    cancel: 'Zurück zum Ergebnis',
  },
  failures: {
    photoLimitReached: {
      title: 'Dieser Stich hat schon {{maxCount}}\u00a0Fotos',
      message: 'Das Ergebnis ist gespeichert. Das ganze Foto hat in einer neuen Kontrolle Platz.',
      skip: 'Ohne Foto weiter',
    },
    unavailable: {
      title: 'Analyse auf diesem Gerät nicht verfügbar',
      message:
        'Sitzt eine Zecke fest, entfernen Sie sie sofort. Das Foto können Sie trotzdem speichern.',
    },
    failed: {
      title: 'Die Analyse wurde nicht abgeschlossen',
      message: 'Ihr Foto ist noch da. Versuchen Sie es erneut oder speichern Sie es.',
    },
    unreadable: {
      title: 'Das Foto lässt sich nicht lesen',
      message: 'Vielleicht ist es beschädigt oder hat ein Format, das dieses Gerät nicht kennt.',
      action: 'Anderes Foto wählen',
    },
  },
  attached: {
    title: 'Fotoanalyse',
    openHint: 'Zeigt das Bild und das Ergebnis',
    remove: 'Analyse entfernen: {{label}}',
    removeTitle: 'Diese Analyse entfernen?',
    removeMessage:
      'Das Ergebnis und sein Bild werden gelöscht. Der Stich und seine Fotos bleiben erhalten.',
    removeAction: 'Entfernen',
    removeFailed: 'Die Analyse ließ sich nicht entfernen. Bitte versuchen Sie es erneut.',
  },
};
