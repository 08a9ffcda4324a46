import type { firstAid as english } from '@/lib/i18n/en/firstAid';

export const firstAid: typeof english = {
  sectionsLabel: 'Situation',
  sections: { removal: 'Entfernen', aftercare: 'Danach', warningSigns: 'Warnzeichen' },
  aftercare: { title: 'Nach dem Entfernen', summary: 'Desinfi\u00adzieren, markieren, beobachten' },
  disclaimer: 'Allgemeine Hinweise, die keinen ärztlichen Rat ersetzen.',
  noTool: {
    title: 'Kein Werkzeug?',
    summary: 'Nägel oder Faden',
    introduction:
      'Warten Sie nicht, bis Sie eines haben. Je länger eine Zecke saugt, desto eher überträgt sie Borreliose-Erreger.',
    fingernails: {
      title: 'Mit den Finger\u00adnägeln',
      text: 'Setzen Sie zwei Finger\u00adnägel direkt an der Haut an, unter dem Zecken\u00adkörper. Ziehen Sie langsam und gerade.',
      finish: 'Mit den Nägeln entfernt',
      illustration: 'Zwei Fingernägel fassen die Zecke an der Haut, unterhalb ihres Körpers.',
    },
    thread: {
      title: 'Oder mit einem Faden',
      text: 'Legen Sie einen dünnen Faden direkt an der Haut eng um die Zecke. Ziehen Sie langsam und gerade.',
      finish: 'Mit dem Faden entfernt',
      illustration: 'Ein Faden liegt um die Mundwerkzeuge und wird von der Haut weggezogen.',
    },
  },
  mistakes: {
    title: 'Fehler vermeiden',
    summary: 'Kein Öl, keine Hitze',
    introduction:
      'Verzichten Sie auf Hausmittel. Greifen Sie die Zecke nah an der Haut und ziehen Sie langsam.',
    squeeze: {
      title: 'Nicht quetschen',
      text: 'Drücken Sie nicht auf den Zecken\u00adkörper. Fassen Sie die Zecke nur dort, wo sie in der Haut steckt.',
      illustration: 'Als falsch markiert: Der Zeckenkörper wird gequetscht.',
    },
    oil: {
      title: 'Nichts auftragen',
      text: 'Öl, Klebstoff, Nagellack, Zahnpasta und Alkohol kosten Zeit und können das Infektions\u00adrisiko erhöhen. Desinfi\u00adzieren Sie erst nach dem Entfernen.',
      illustration: 'Als falsch markiert: Öl tropft auf die Zecke.',
    },
    heat: {
      title: 'Keine Hitze',
      text: 'Halten Sie keine Flamme an die Zecke. Nehmen Sie ein Werkzeug oder die Finger\u00adnägel.',
      illustration: 'Als falsch markiert: Eine Flamme wird an die Zecke gehalten.',
    },
    jerk: {
      title: 'Nicht heraus\u00adreißen',
      text: 'Ziehen Sie langsam und gleichmäßig. Sitzt die Zecke fest, bewegen Sie sie sanft hin und her.',
      illustration: 'Als falsch markiert: Die Zecke wird mit einem Ruck herausgerissen.',
    },
  },
  tickOrMole: {
    title: 'Zecke oder Muttermal?',
    summary: 'Auf Beine achten',
    introduction:
      'Ein „Muttermal“, das plötzlich da ist oder binnen Tagen wächst, kann eine Zecke sein. Suchen Sie mit einer Lupe nach Beinen.',
    tick: {
      title: 'Zecke',
      text: 'Hat Beine, oft nur winzige.',
      illustration: 'Unter der Lupe: eine festgesaugte Zecke mit acht Beinen.',
    },
    mole: {
      title: 'Muttermal',
      text: 'Keine Beine. Bei Veränderung zum Arzt.',
      illustration: 'Unter der Lupe: ein glattes, rundes, braunes Muttermal.',
    },
    scab: {
      title: 'Schorf',
      text: 'Keine Beine. Raue, trockene Kruste.',
      illustration: 'Unter der Lupe: dunkelroter Schorf mit unregelmäßigem Rand.',
    },
    splinter: {
      title: 'Splitter',
      text: 'Keine Beine. Dünn und gerade.',
      illustration: 'Unter der Lupe: ein Holzsplitter, der zur Hälfte in der Haut steckt.',
    },
    unsure: {
      title: 'Unsicher? Nicht ziehen',
      text: 'Lassen Sie die Stelle noch heute ärztlich untersuchen. Ist die Praxis geschlossen, rufen Sie die 116\u00A0117 an.',
    },
    toolHints: { camera: 'Mit Zoom nach Beinen suchen', analyse: 'Ein Foto einschätzen lassen' },
    remove: 'Es ist eine Zecke: entfernen',
  },
  difficultSpot: {
    title: 'Schwierige Stelle, Kind',
    summary: 'Auch Zecken\u00adzange und Zecken\u00adhaken',
    topics: {
      eyeOrEar: {
        title: 'Augenlid oder Gehörgang',
        summary: 'Ärztlich entfernen lassen',
        text: 'Gehen Sie rasch zum Arzt: beim Augenlid in eine Augenarzt\u00adpraxis, beim Gehörgang in eine HNO-Praxis. Ist die Praxis geschlossen, rufen Sie die 116\u00A0117 an.',
        caution: 'Nicht selbst entfernen.',
        description: 'Eine Zecke am Augenlid und eine Zecke im Gehörgang, dazu ein Stethoskop.',
      },
      hair: {
        title: 'In den Haaren',
        summary: 'Scheiteln und helfen lassen',
        text: 'Eine zweite Person scheitelt die Haare und hält sie beiseite, bis sie sieht, wo die Zecke in der Haut steckt. Dort greift sie zu und zieht langsam.',
        description:
          'Ein Kamm und zwei Finger halten die Haare von einer Zecke auf der Kopfhaut fern.',
      },
      outOfReach: {
        title: 'Schwer erreichbar',
        summary: 'Um Hilfe bitten',
        text: 'Können Sie die Stelle nicht sehen oder erreichen, geben Sie jemandem Ihr Werkzeug und diese App. Ist niemand da, rufen Sie jetzt eine Arztpraxis an, außerhalb der Sprech\u00adzeiten die 116\u00A0117. Nicht jede Apotheke entfernt Zecken.',
        description: 'Eine zweite Person greift mit der Pinzette eine Zecke am Rücken.',
      },
      child: {
        title: 'Ein Kind hat Angst',
        summary: 'Umarmen und ablenken',
        text: 'Nehmen Sie das Kind auf den Schoß und lenken Sie es ab, während eine zweite Person die Zecke entfernt. Löst sie sich nicht, holen Sie ärztlichen Rat ein, auch nachts.',
        caution: 'Nicht mit Gewalt festhalten.',
        description:
          'Eine erwachsene Person umarmt ein Kind auf dem Schoß und zeigt ihm einen Teddy.',
      },
      pliers: {
        title: 'Zecken\u00adzange',
        summary: 'Drücken, loslassen, ziehen',
        text: 'Öffnen Sie die Zange durch Drücken. Schließen Sie sie direkt an der Haut um die Mund\u00adwerkzeuge und ziehen Sie langsam und gerade. Ist sie für eine winzige Zecke zu grob, nehmen Sie eine spitze Pinzette.',
        description:
          'Eine Zeckenzange fasst die Mundwerkzeuge und zieht die Zecke gerade nach oben.',
      },
      hook: {
        title: 'Zecken\u00adhaken',
        summary: 'Unter\u00adschieben, dann drehen',
        text: 'Schieben Sie den Schlitz flach auf der Haut unter die Zecke und drehen Sie den Haken, bis sie sich löst. Anders als eine Pinzette ist er zum Drehen gemacht. Manche ähnlichen Werkzeuge hebeln stattdessen: Beachten Sie die Anleitung.',
        description:
          'Der Schlitz eines Zeckenhakens liegt unter der Zecke, eine Hand dreht den Griff.',
      },
    },
  },
  stuck: {
    title: 'Zecke löst sich nicht',
    summary: 'Was jetzt hilft',
    retry: {
      title: 'Neu greifen, sanft lockern',
      text: 'Greifen Sie die Zecke direkt an der Haut und bewegen Sie sie sanft hin und her. Mehrere Versuche sind normal. Lassen Sie sich ruhig helfen.',
    },
    stillStuck: {
      title: 'Klappt es nicht oder sind Sie unsicher?',
      text: 'Rufen Sie jetzt eine Arztpraxis an, außerhalb der Sprech\u00adzeiten die 116\u00A0117. Geht es um ein Kind, rufen Sie auch nachts an. Die 112 ist nur für Notfälle.',
    },
  },
  remnant: {
    title: 'Rest in der Haut?',
    summary: 'Ein schwarzer Punkt',
    dot: {
      title: 'Meist harmlos',
      text: 'Bleibt nach dem Entfernen ein kleiner schwarzer Punkt ohne Beine, ist das in der Regel ein Rest der Mund\u00adwerkzeuge, oft „Kopf“ genannt. Meist stößt die Haut ihn von selbst ab.',
      illustration: 'Eine vergrößerte Stichstelle mit einem kleinen schwarzen Punkt in der Mitte.',
    },
    digging: {
      title: 'Nicht in der Haut stochern',
      text: 'Dabei kann sich die Wunde entzünden. Desinfi\u00adzieren Sie die Stelle und fragen Sie in einer Arztpraxis, wenn der Rest entfernt werden soll.',
      illustration: 'Als falsch markiert: Eine Nadel stochert in der Stichstelle.',
    },
    inflammation:
      'Holen Sie ärztlichen Rat ein, wenn die Stelle stark anschwillt, schmerzt, heiß wird oder pocht oder wenn sich eine Rötung ausbreitet.',
  },
  questions: {
    title: 'Häufige Fragen',
    summary: 'Risiko, Tests, Impfung',
    topics: {
      illnessRisk: {
        title: 'Wie oft macht ein Stich krank?',
        summary: 'Höchstens in wenigen von 100 Fällen',
        text: 'Von 100 Stichen führen höchstens einige wenige zu Borreliose, FSME ist weit seltener. Das Borreliose-Risiko steigt, je länger die Zecke saugt. Eine sichere Zeitspanne gibt es aber nicht. Beobachten Sie jeden Stich.',
        description: 'Eine Zecke neben 100 Personen, von denen drei hervorgehoben sind.',
      },
      tickTest: {
        title: 'Die Zecke testen lassen?',
        summary: 'Nicht empfohlen',
        text: 'Ein positives Ergebnis beweist keine Ansteckung, ein negatives schließt sie nicht aus. Achten Sie lieber auf die Stichstelle und Ihr Befinden.',
        description: 'Eine Zecke in einem Probenröhrchen neben einem Mikroskop.',
      },
      antibiotics: {
        title: 'Vorsorglich Anti\u00adbiotika?',
        summary: 'In Deutschland nicht empfohlen',
        text: 'Anti\u00adbiotika zur Vorbeugung werden in Deutschland nicht empfohlen. Im Ausland kann der Rat anders lauten. Holen Sie ärztlichen Rat ein, wenn eine Rötung wächst oder Sie sich krank fühlen.',
        description: 'Eine Blisterpackung mit Kapseln.',
      },
      bloodTest: {
        title: 'Ist ein Bluttest nötig?',
        summary: 'Nicht ohne Beschwerden',
        text: 'Viele Menschen haben ohnehin Antikörper gegen Borrelien. Ohne passende Beschwerden sagt ein Test daher wenig aus. Eine typische Wanderröte wird behandelt, ohne auf einen Test zu warten.',
        description: 'Ein Röhrchen mit einer Blutprobe und ein Blutstropfen.',
      },
      vaccination: {
        title: 'Nach dem Stich impfen?',
        summary: 'Für diesen Stich meist zu spät',
        text: 'Die FSME-Impfung braucht Zeit, bis sie wirkt, und kommt für diesen Stich in der Regel zu spät. Fragen Sie in Ihrer Arztpraxis nach dem Schutz für die Zukunft. Vor Borreliose schützt die Impfung nicht.',
        description: 'Ein gelber Impfpass und eine Spritze.',
      },
      crawlingTick: {
        title: 'Ist sie nur gekrabbelt?',
        summary: 'Ohne Stich keine Ansteckung',
        text: 'Eine Zecke, die nicht gestochen hat, hat nichts übertragen. Nehmen Sie sie mit Klebeband auf und suchen Sie den ganzen Körper nach weiteren ab.',
        description:
          'Ein Streifen Klebeband senkt sich auf eine Zecke, die über die Haut krabbelt.',
      },
    },
  },
  doctor: {
    title: 'Wann Sie Hilfe brauchen',
    summary: 'Fieber und andere Anzeichen',
    introduction:
      'Ein Stich allein ist kein Fall fürs Kranken\u00adhaus. Achten Sie jetzt und in den nächsten Wochen auf diese Zeichen.',
    signsTitle: 'Ärztlich abklären lassen',
    signs: [
      'Rötung, die größer wird oder 5\u00A0cm erreicht, an der Stichstelle oder anderswo',
      'Fieber oder Grippe\u00adgefühl (etwa Kopf\u00adschmerzen, Abgeschlagen\u00adheit, Glieder\u00adschmerzen)',
      'Stichstelle, die stark anschwillt, schmerzt, heiß wird oder pocht',
      'Nerven\u00adschmerzen oder Kribbeln, vor allem nachts',
      'Herz\u00adklopfen oder Herz\u00adstolpern',
      'Schmerz\u00adloser blauroter Knoten an Ohr, Brustwarze oder Hodensack, vor allem bei Kindern',
    ],
    emergencyNote:
      'Wählen Sie die 112 auch, wenn Sie unsicher sind, ob Lebens\u00adgefahr besteht. Der Notruf kann auch ohne Empfang im eigenen Netz funktio\u00adnieren, wenn ein anderes Netz erreichbar und Ihre SIM-Karte aktiv ist.',
    outOfHoursNote:
      'Der ärztliche Bereit\u00adschafts\u00addienst hilft, wenn es nicht bis zur nächsten Sprech\u00adstunde warten kann. Der Anruf ist kostenlos.',
    laterSection: 'Wochen und Monate später',
    relapse: {
      title: 'Besserung ist keine Entwarnung',
      text: 'FSME (Frühsommer-Meningo\u00adenzephalitis) kann nach einer beschwerde\u00adfreien Pause zurück\u00adkehren: meist nach etwa einer Woche, manchmal nach bis zu drei Wochen. Holen Sie ärztlichen Rat ein, auch wenn das Fieber vorbei ist.',
    },
    lateSigns: {
      title: 'Borreliose kann sich spät zeigen',
      text: 'Sie kann ohne Rötung auftreten und noch nach Wochen, Monaten oder Jahren Gelenke, Haut oder Nerven betreffen. Erwähnen Sie den Stich in der Arztpraxis.',
    },
  },
  rash: {
    title: 'Rötung entdeckt?',
    summary: 'Stich\u00adreaktion oder Wanderröte',
    reaction: {
      title: 'Stich\u00adreaktion',
      text: 'Beginnt innerhalb eines Tages und klingt nach wenigen Tagen ab.',
      advice: 'Beobachten',
      illustration: {
        light: 'Auf heller Haut: ein kleiner roter Fleck an der Stichstelle am Unterarm.',
        dark: 'Auf dunkler Haut: ein kleiner, dunklerer Fleck an der Stichstelle am Unterarm.',
      },
    },
    expanding: {
      title: 'Wanderröte',
      text: 'Beginnt meist nach 3 bis 30 Tagen und wird immer größer.',
      advice: 'Zum Arzt',
      illustration: {
        light:
          'Auf heller Haut: ein großer roter Fleck, der sich am Unterarm um die Stichstelle ausbreitet.',
        dark: 'Auf dunkler Haut: ein großer Fleck wie ein Bluterguss, der sich am Unterarm um die Stichstelle ausbreitet.',
      },
    },
    advice: {
      title: 'Wächst die Rötung oder erreicht sie 5\u00A0cm? Rufen Sie heute eine Arztpraxis an',
      text: 'Eine wachsende Rötung kann auf Borreliose hinweisen, auch unter 5\u00A0cm oder ohne blasse Mitte. Ist die Praxis geschlossen, wählen Sie die 116\u00A0117.',
    },
    factsSection: 'Über die Wanderröte',
    unseenTick: {
      title: 'Viele sahen nie eine Zecke',
      text: 'Bis zur Hälfte der Betroffenen hat keinen Stich bemerkt.',
      illustration: 'Eine Rötung und eine Lupe, die nur den Umriss einer Zecke zeigt.',
    },
    fading: {
      title: 'Sie verblasst auch von selbst',
      text: 'Die Infektion kann sich trotzdem ausbreiten. Gehen Sie zum Arzt.',
      illustration:
        'Zwei Querschnitte der Haut: Die Rötung verblasst, während sich darunter Bakterien ausbreiten.',
    },
    notes: [
      'Sie kann leicht jucken, ist aber selten schmerzhaft oder heiß.',
      'Sie kann bis zu 3 Monate nach dem Stich auftreten, auch an anderen Körper\u00adstellen.',
      'Auf brauner oder schwarzer Haut ist sie schwerer zu sehen und kann einem Bluterguss ähneln.',
      'Zeichnen Sie den Rand mit einem Stift nach. So sehen Sie, ob sie wächst.',
    ],
    checkIn: 'Neue Kontrolle',
    recordWithoutTick: 'Rötung eintragen',
  },
  sources: {
    title: 'Quellen',
    reviewTitle: 'Die Hinweise sind nicht ärztlich geprüft',
    reviewText:
      'Sie beruhen auf Auszügen dieser und weiterer Quellen, teils aus zweiter Hand, und ersetzen keinen ärztlichen Rat. Die Links brauchen eine Internet\u00adverbindung.',
    topics: {
      removal: 'Entfernen und Nachsorge',
      lyme: 'Wanderröte und Borreliose',
      tbe: 'FSME',
      risk: 'Risiko-Check und Impfung',
    },
  },
  call: {
    outOfHours: {
      label: '116 117 anrufen',
      error:
        'Der Anruf wurde nicht gestartet. Kann dieses Gerät nicht telefo\u00adnieren, wählen Sie die 116 117 auf einem anderen Telefon.',
    },
    emergency: {
      label: 'Notruf 112',
      error:
        'Der Anruf wurde nicht gestartet. Kann dieses Gerät nicht telefo\u00adnieren, wählen Sie die 112 auf einem anderen Telefon.',
    },
  },
  emergency: {
    link: 'Wann 112?',
    title: 'Bei diesen Zeichen 112 wählen',
    signs: [
      'Starke Kopf\u00adschmerzen, steifer Nacken oder schmerz\u00adhafte Licht\u00adempfind\u00adlichkeit',
      'Verwirrt\u00adheit, Krampf\u00adanfall oder Ohnmacht',
      'Hängender Mundwinkel, undeutliche Sprache, neue Muskel\u00adschwäche oder Lähmung',
      'Brust\u00adschmerzen, starke Atemnot oder schwere allergische Reaktion',
    ],
  },
};
