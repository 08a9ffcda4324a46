import type { firstAid as english } from '@/lib/i18n/en/firstAid';

export const firstAid: typeof english = {
  subtitle: 'Entfernen Sie die Zecke sofort.\nWas haben Sie zur Hand?',
  aftercare: 'Nach dem Entfernen',
  disclaimer: 'Allgemeine Hinweise, die keinen ärztlichen Rat ersetzen.',
  noTool: {
    title: 'Kein Werkzeug dabei?',
    introduction:
      'Warten Sie nicht, bis Sie eines haben. Je länger eine Zecke saugt, desto eher überträgt sie Borreliose-Erreger.',
    fingernails: {
      title: 'Mit den Fingernägeln',
      text: 'Setzen Sie zwei Fingernägel direkt an der Haut an, unter dem Zeckenkörper. Ziehen Sie langsam und gerade.',
      illustration: 'Zwei Fingernägel fassen die Zecke an der Haut, unterhalb ihres Körpers.',
    },
    thread: {
      title: 'Oder mit einem Faden',
      text: 'Legen Sie einen dünnen Faden direkt an der Haut eng um die Zecke. Ziehen Sie langsam und gerade.',
      illustration: 'Ein Faden liegt um die Mundwerkzeuge und wird von der Haut weggezogen.',
    },
  },
  mistakes: {
    title: 'Fehler vermeiden',
    introduction:
      'Verzichten Sie auf Hausmittel. Greifen Sie die Zecke nah an der Haut und ziehen Sie langsam.',
    squeeze: {
      title: 'Nicht quetschen',
      text: 'Drücken Sie nicht auf den Zeckenkörper. Fassen Sie die Zecke nur dort, wo sie in der Haut steckt.',
      illustration: 'Als falsch markiert: Der Zeckenkörper wird gequetscht.',
    },
    oil: {
      title: 'Nichts auftragen',
      text: 'Öl, Klebstoff, Nagellack, Zahnpasta und Alkohol kosten Zeit und können das Infektionsrisiko erhöhen. Desinfizieren Sie erst nach dem Entfernen.',
      illustration: 'Als falsch markiert: Öl tropft auf die Zecke.',
    },
    heat: {
      title: 'Keine Hitze',
      text: 'Halten Sie keine Flamme an die Zecke. Nehmen Sie ein Werkzeug oder die Fingernägel.',
      illustration: 'Als falsch markiert: Eine Flamme wird an die Zecke gehalten.',
    },
    jerk: {
      title: 'Nicht herausreißen',
      text: 'Ziehen Sie langsam und gleichmäßig. Sitzt die Zecke fest, bewegen Sie sie sanft hin und her.',
      illustration: 'Als falsch markiert: Die Zecke wird mit einem Ruck herausgerissen.',
    },
  },
  remnant: {
    title: 'Steckt noch etwas?',
    partSection: 'Ein Rest steckt noch',
    dot: {
      title: 'Meist harmlos',
      text: 'Bleibt nach dem Entfernen ein kleiner schwarzer Punkt ohne Beine, ist das in der Regel ein Rest der Mundwerkzeuge, oft „Kopf“ genannt. Meist stößt die Haut ihn von selbst ab.',
      illustration: 'Eine vergrößerte Stichstelle mit einem kleinen schwarzen Punkt in der Mitte.',
    },
    digging: {
      title: 'Nicht nachbohren',
      text: 'Dabei kann sich die Wunde entzünden. Desinfizieren Sie die Stelle und fragen Sie in einer Arztpraxis, wenn der Rest entfernt werden soll.',
      illustration: 'Als falsch markiert: Eine Nadel bohrt in der Stichstelle.',
    },
    inflammation:
      'Holen Sie ärztlichen Rat ein, wenn die Stelle stark anschwillt, schmerzt, heiß wird oder pocht oder wenn sich eine Rötung ausbreitet.',
    stuckSection: 'Die Zecke löst sich nicht',
    stuck: {
      title: 'Neu greifen, sanft lockern',
      text: 'Leichtes Drehen oder Wackeln kann sie lösen, die Richtung ist egal. Mehrere Versuche sind normal. Lassen Sie sich ruhig helfen.',
    },
    stillStuck: {
      title: 'Klappt es nicht oder sind Sie unsicher?',
      text: 'Rufen Sie jetzt eine Arztpraxis an, außerhalb der Sprechzeiten die 116\u00A0117. Geht es um ein Kind, rufen Sie auch nachts an. Die 112 ist nur für Notfälle.',
    },
  },
  doctor: {
    title: 'Wann Sie Hilfe brauchen',
    introduction:
      'Ein Stich allein ist kein Fall fürs Krankenhaus. Achten Sie jetzt und in den nächsten Wochen auf diese Zeichen.',
    signsTitle: 'Ärztlich abklären lassen',
    signs: [
      'Rötung, die größer wird oder 5\u00A0cm erreicht, an der Stichstelle oder anderswo',
      'Fieber oder Grippegefühl (etwa Kopfschmerzen, Abgeschlagenheit, Gliederschmerzen)',
      'Stichstelle, die stark anschwillt, schmerzt, heiß wird oder pocht',
      'Schmerzloser blauroter Knoten an Ohr, Brustwarze oder Hodensack, vor allem bei Kindern',
    ],
    emergencyNote:
      'Wählen Sie die 112 auch, wenn Sie unsicher sind, ob Lebensgefahr besteht. Dafür brauchen Sie Empfang.',
    outOfHoursNote:
      'Der ärztliche Bereitschaftsdienst hilft, wenn es nicht bis zur nächsten Sprechstunde warten kann. Der Anruf ist kostenlos.',
    rash: {
      section: 'Stichreaktion oder Wanderröte?',
      reaction: {
        title: 'Stichreaktion',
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
      notes: [
        'Eine wachsende Rötung kann auf Borreliose hinweisen, auch unter 5\u00A0cm oder ohne blasse Mitte.',
        'Sie juckt oder schmerzt nur selten und kann noch bis zu 3 Monate nach dem Stich auftreten.',
        'Auf brauner oder schwarzer Haut ist sie schwerer zu sehen und kann einem Bluterguss ähneln.',
        'Eine Stiftlinie um den Rand zeigt, ob sie wächst.',
      ],
    },
    laterSection: 'Wochen und Monate später',
    relapse: {
      title: 'Besserung ist keine Entwarnung',
      text: 'FSME (Frühsommer-Meningo\u00adenzephalitis) kann nach einer beschwerdefreien Pause zurückkehren: meist nach etwa einer Woche, manchmal nach bis zu drei Wochen. Holen Sie ärztlichen Rat ein, auch wenn das Fieber vorbei ist.',
    },
    lateSigns: {
      title: 'Borreliose kann sich spät zeigen',
      text: 'Sie kann ohne Rötung auftreten und noch nach Monaten oder Jahren Gelenke, Haut oder Nerven betreffen. Erwähnen Sie den Stich in der Arztpraxis.',
    },
  },
  sources: {
    title: 'Quellen',
    reviewTitle: 'Die Hinweise sind nicht ärztlich geprüft',
    reviewText:
      'Sie beruhen auf Auszügen der folgenden Seiten und ersetzen keinen ärztlichen Rat. Die Links brauchen eine Internetverbindung.',
    secondHand: '{{title}} · Sekundärquelle',
    topics: {
      removal: 'Zecke entfernen',
      aftercare: 'Nach dem Entfernen',
      lyme: 'Wanderröte und Borreliose',
      emergency: 'FSME und Notfälle',
    },
  },
  call: {
    outOfHours: {
      label: '116 117 anrufen',
      error:
        'Der Anruf wurde nicht gestartet. Kann dieses Gerät nicht telefonieren, wählen Sie die 116 117 auf einem anderen Telefon.',
    },
    emergency: {
      label: 'Notruf 112',
      error:
        'Der Anruf wurde nicht gestartet. Kann dieses Gerät nicht telefonieren, wählen Sie die 112 auf einem anderen Telefon.',
    },
  },
  emergency: {
    title: 'Bei diesen Zeichen 112 wählen',
    signs: [
      'Starke Kopfschmerzen, steifer Nacken oder schmerzhafte Licht\u00adempfindlichkeit',
      'Verwirrtheit, Krampfanfall oder Ohnmacht',
      'Hängender Mundwinkel, undeutliche Sprache, neue Muskelschwäche oder Lähmung',
      'Brustschmerzen, starke Atemnot oder schwere allergische Reaktion',
    ],
  },
};
