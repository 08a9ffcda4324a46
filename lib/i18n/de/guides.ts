import type { guides as english } from '@/lib/i18n/en/guides';

export const guides: typeof english = {
  titles: {
    tweezers: 'Pinzette',
    card: 'Zecken\u00adkarte',
    loop: 'Zecken\u00adschlinge',
    aftercare: 'Nachsorge',
  },
  summaries: {
    tweezers: 'Hautnah greifen, langsam ziehen',
    card: 'Flach auflegen und schieben',
    loop: 'Zuziehen, dann heraus\u00adziehen',
  },
  sections: { removal: 'Zecke entfernen', aftercare: 'Nachsorge' },
  position: {
    removal: 'Schritt {{number}} von {{stepCount}}',
    aftercare: 'Nachsorge {{number}} von {{stepCount}}',
  },
  progress: 'Fortschritt',
  allSteps: 'Alle Schritte',
  goToStep: 'Öffnet diesen Schritt',
  next: 'Weiter',
  finishRemoval: 'Zecke ist raus',
  recordBite: 'Stich eintragen',
  handsFree: {
    turnOn: 'Freihändig vorlesen lassen',
    turnOff: 'Vorlesen beenden',
    speaking: 'Liest vor',
    waiting: 'Weiter in {{seconds}}\u00A0s',
    paused: 'Pausiert',
    end: { removal: 'Noch fest?', aftercare: 'Letzter Schritt' },
    spokenEnd: 'Das war der letzte Schritt. Zum Wiederholen tippen Sie auf „Von vorn“.',
    pause: 'Pause',
    resume: 'Fortsetzen',
    repeat: 'Von vorn',
    noVoice: 'Keine Stimme verfügbar',
    screenReader: 'Ihr Screenreader liest vor',
  },
  answers: {
    removedAt: 'Raus um {{time}}',
    undo: 'Doch nicht',
    undoRemoval: 'Doch nicht: Die Zecke sitzt noch fest',
    confirmRemoval: 'Gerade eben entfernt',
    takePhoto: 'Foto machen',
    photoTaken: 'Foto gemacht',
    deletePhoto: 'Foto löschen',
    photoCount_one: '1 Foto',
    photoCount_other: '{{count}} Fotos',
  },
  closing: {
    title: 'Stich eintragen?',
    message: 'Noch ist nichts gespeichert. Das Datum kann später wichtig sein.',
    discard: 'Nicht eintragen',
    cancel: 'Zurück zur Anleitung',
  },
  steps: {
    tweezersChoose: {
      title: 'Spitze Pinzette nehmen',
      text: 'Feine Spitzen greifen auch eine winzige Zecke. Ohne spitze Pinzette nehmen Sie die Finger\u00adnägel.',
      illustration: 'Eine spitze Pinzette ist als richtig markiert, eine stumpfe als falsch.',
    },
    tweezersStretch: {
      title: 'Haut leicht spannen',
      text: 'Streichen Sie Haare beiseite und spannen Sie die Haut rund um die Zecke ein wenig.',
      illustration: 'Finger spannen die Haut links und rechts der Zecke.',
    },
    tweezersGrip: {
      title: 'Direkt an der Haut greifen',
      text: 'Fassen Sie die Zecke an den Mund\u00adwerkzeugen, so nah an der Haut wie möglich.',
      illustration:
        'Die Spitzen der Pinzette fassen die Mundwerkzeuge unterhalb des Zeckenkörpers.',
    },
    tweezersPull: {
      title: 'Langsam heraus\u00adziehen',
      text: 'Ziehen Sie gerade und gleichmäßig von der Haut weg, bis sich die Zecke löst.',
      illustration: 'Die Pinzette zieht die Zecke gerade nach oben aus der Haut.',
    },
    tweezersLoosen: {
      title: 'Sitzt sie noch fest?',
      text: 'Dann greifen Sie die Zecke erneut direkt an der Haut und bewegen Sie sie sanft hin und her.',
      illustration: 'Die Pinzette hält die Zecke an der Haut und bewegt sich sanft hin und her.',
    },
    cardChoose: {
      title: 'Schlitz wählen',
      text: 'Hat Ihre Karte mehrere Schlitze, nehmen Sie den kleinen für winzige Zecken und den großen für größere.',
      illustration:
        'Eine Zeckenkarte mit einem großen Schlitz für große und einem kleinen für winzige Zecken.',
    },
    cardPosition: {
      title: 'Karte flach auflegen',
      text: 'Spannen Sie die Haut ein wenig. Legen Sie die Karte so auf, dass der Schlitz zur Zecke zeigt.',
      illustration: 'Die Karte liegt flach auf der Haut, der Schlitz zeigt zur Zecke.',
    },
    cardSlot: {
      title: 'Unter die Zecke schieben',
      text: 'Führen Sie den Schlitz zwischen Haut und Zecken\u00adkörper.',
      illustration: 'Der Schlitz umschließt die Mundwerkzeuge unterhalb des Zeckenkörpers.',
    },
    cardPush: {
      title: 'Langsam weiter\u00adschieben',
      text: 'Schieben Sie die Karte auf der Haut weiter, bis sich die Zecke löst.',
      illustration: 'Die Karte gleitet flach über die Haut und nimmt die Zecke mit.',
    },
    cardSwitch: {
      title: 'Raus oder abgerutscht?',
      text: 'Rutscht die Zecke durch, nehmen Sie eine spitze Pinzette oder die Finger\u00adnägel.',
      illustration: 'Ein Pfeil führt von der Zeckenkarte zu einer spitzen Pinzette.',
    },
    loopOpen: {
      title: 'Schlinge öffnen',
      text: 'Öffnen Sie die Schlinge so weit, dass sie über die ganze Zecke passt.',
      illustration: 'Ein stiftförmiges Werkzeug mit einer offenen Schlinge an der Spitze.',
    },
    loopPosition: {
      title: 'Über die Zecke führen',
      text: 'Führen Sie die Schlinge über den Zecken\u00adkörper bis hinunter auf die Haut.',
      illustration: 'Die offene Schlinge liegt rund um die Zecke auf der Haut.',
    },
    loopTighten: {
      title: 'An der Haut zuziehen',
      text: 'Schließen Sie die Schlinge unter dem Zecken\u00adkörper, wo die Mund\u00adwerkzeuge in der Haut stecken.',
      illustration: 'Die Schlinge umschließt die Mundwerkzeuge unterhalb des Zeckenkörpers.',
    },
    loopPull: {
      title: 'Langsam heraus\u00adziehen',
      text: 'Ziehen Sie gerade von der Haut weg. Drehen Sie nur, wenn der Hersteller es vorsieht.',
      illustration: 'Die geschlossene Schlinge zieht die Zecke gerade nach oben aus der Haut.',
    },
    loopRetry: {
      title: 'Raus oder abgerutscht?',
      text: 'Ist die Schlinge abgerutscht, öffnen Sie sie und setzen Sie neu an.',
      illustration: 'Die wieder geöffnete Schlinge wird erneut über die Zecke geführt.',
    },
    inspect: {
      title: 'Ist die Zecke vollständig?',
      text: 'Sehen Sie sich Zecke und Stichstelle an. Ein schwarzer Punkt ohne Beine in der Haut ist meist ein harmloser Rest der Mund\u00adwerkzeuge.',
      illustration: 'Die entfernte Zecke unter einer Lupe, ihre Mundwerkzeuge sind eingekreist.',
    },
    disinfect: {
      title: 'Stichstelle desinfi\u00adzieren',
      text: 'Nehmen Sie ein Des\u00adinfektions\u00admittel für die Haut oder Wasser und Seife. Reinigen Sie danach Ihre Hände.',
      illustration: 'Desinfektionsmittel wird auf die Stichstelle gesprüht.',
    },
    dispose: {
      title: 'Zecke entsorgen',
      text: 'Wickeln Sie die Zecke fest in Klebeband oder zerdrücken Sie sie in Papier mit etwas Hartem. Dann kommt sie in den Müll.',
      illustration: 'Die in Klebeband eingeschlossene Zecke kommt in einen Mülleimer.',
    },
    checkBody: {
      title: 'Ganzen Körper absuchen',
      text: 'Weitere Zecken sitzen oft an Kopfhaut, Haaransatz, Ohren, Hals, Achseln, Armbeugen, Nabel, Genitalien, Kniekehlen und zwischen den Zehen.',
      illustration:
        'Ein Körper von vorn und hinten. Die Stellen, die Zecken bevorzugen, sind markiert.',
    },
    markSite: {
      title: 'Stichstelle markieren',
      text: 'Kreisen Sie die Stelle mit einem Stift ein, um sie wieder\u00adzufinden. Machen Sie ein Foto zum späteren Vergleich.',
      illustration: 'Ein Stift zieht einen Kreis um die Stichstelle.',
    },
    noteDate: {
      title: 'Datum notieren',
      text: 'Tragen Sie Datum und Körper\u00adstelle ein. Tickmark sagt Ihnen dann, wann die nächste Kontrolle ansteht.',
      illustration:
        'Ein Kalender, in dem der Tag des Stichs eingekreist ist, und ein Handy mit einem Foto der Stelle.',
    },
    watch: {
      title: '4 Wochen beobachten',
      text: 'Behalten Sie die Stelle im Auge und prüfen Sie sie nach 6 Wochen erneut. Holen Sie bei wachsender Rötung, Fieber oder Grippe\u00adgefühl ärztlichen Rat.',
      illustration:
        'Ein Auge beobachtet die markierte Stichstelle. Ein Kalender hebt vier Wochen und einen Tag am Ende der sechsten Woche hervor.',
    },
  },
  cautions: {
    applyNothing: 'Kein Öl, keinen Klebstoff, keinen Alkohol auftragen.',
    noSqueezing: 'Zecken\u00adkörper nicht quetschen.',
    noJerking: 'Nicht ruckartig ziehen.',
    noLevering: 'Nicht anheben, nicht hebeln.',
    noDigging: 'Nicht in der Haut stochern.',
    noBareFingers: 'Nie mit bloßen Fingern zerdrücken.',
  },
  tips: {
    severalTries: 'Mehrere Versuche sind normal.',
    repeatCheck: 'Morgen erneut absuchen. Bei Kindern sitzen Zecken oft am Kopf.',
  },
  links: {
    tweezers: 'Zur Pinzette wechseln',
    noTool: 'So geht’s mit Finger\u00adnägeln',
    stuck: 'Zecke löst sich nicht?',
    remnant: 'Steckt noch ein Rest?',
    doctor: 'Wann Sie Hilfe brauchen',
  },
};
