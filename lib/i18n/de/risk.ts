import type { risk as english } from '@/lib/i18n/en/risk';

export const risk: typeof english = {
  title: 'Risiko-Check',
  statuses: {
    risk: 'Ausgewiesenes FSME-Risikogebiet',
    no_risk: 'Kein ausgewiesenes Risikogebiet',
    outside: 'Außerhalb Deutschlands – keine Daten',
    unknown: 'Risikostatus unbekannt',
  },
  district: {
    city: 'Kreisfreie Stadt',
    rural: 'Landkreis',
    cityName: '{{name}} (Stadt)',
    ruralName: '{{name}} (Landkreis)',
  },
  accuracy: {
    meters: 'Standort auf {{meters}}\u00A0m genau',
    kilometers: 'Standort auf {{kilometers}}\u00A0km genau',
  },
  stored: {
    position: 'Erfasster Standort',
    statusWithYear: '{{status}} (RKI-Liste {{year}})',
  },
  actions: {
    locate: 'Standort verwenden',
    locating: 'Ortung …',
    pick: 'Kreis auswählen',
    pickAnother: 'Anderen Kreis suchen',
  },
  intro: {
    title: 'Sind Sie in einem FSME-Risikogebiet?',
    message:
      'Zecken können das FSME-Virus übertragen. Prüfen Sie Ihren Standort oder Ihr Reiseziel.',
    once: 'Fragt den Standort einmal ab, nie im Hintergrund',
    private: 'Ihr Standort bleibt auf diesem Gerät',
    offline: 'Funktioniert ohne Empfang',
  },
  form: {
    label: 'Kreis (für das FSME-Risiko)',
    hint: 'Ihr Standort bleibt auf diesem Gerät. Verwenden Sie ihn nur, wenn der Stich hier passiert ist.',
    remove: 'Standort entfernen',
    ambiguous: 'Ihr Standort ist zu ungenau. Bitte wählen Sie den Kreis.',
  },
  lookupStates: {
    locating: {
      title: 'Standort wird ermittelt …',
      message: 'Das dauert bis zu 15 Sekunden.',
    },
    denied: {
      title: 'Kein Zugriff auf Ihren Standort',
      message:
        'Wählen Sie einen Kreis aus der Liste oder erlauben Sie den Zugriff in den Systemeinstellungen.',
    },
    servicesOff: {
      title: 'Die Ortungsdienste sind aus',
      message:
        'Schalten Sie die Ortung in den Systemeinstellungen ein oder wählen Sie einen Kreis.',
    },
    timeout: {
      title: 'Kein Standort nach 15\u00A0Sekunden',
      message:
        'Ohne Empfang kann es länger dauern. Versuchen Sie es unter freiem Himmel erneut oder wählen Sie einen Kreis.',
    },
    unavailable: {
      title: 'Ihr Standort ist nicht verfügbar',
      message: 'Versuchen Sie es erneut oder wählen Sie einen Kreis aus der Liste.',
    },
    geometry: {
      title: 'Die Kreisgrenzen sind nicht lesbar',
      message:
        'Ihr Standort lässt sich keinem Kreis zuordnen. Sie können den Kreis aber selbst auswählen.',
    },
  },
  notes: {
    unreliableTitle: 'Das Ergebnis ist unsicher',
    lowAccuracy:
      'Ihr Standort kann um mehr als 5 km abweichen. Versuchen Sie es unter freiem Himmel erneut.',
    unknownAccuracy: 'Ihr Gerät hat nicht gemeldet, wie genau der Standort ist.',
    approximate: 'Tickmark sieht nur Ihren ungefähren Standort. Er kann um Kilometer abweichen.',
    nearbyTitle: 'Ganz in der Nähe: {{name}}',
    nearbyDesignated:
      'Vielleicht sind Sie schon dort. Dieser Kreis ist ein ausgewiesenes FSME-Risikogebiet.',
    nearbyUndesignated:
      'Vielleicht sind Sie schon dort. Dieser Kreis ist kein ausgewiesenes Risikogebiet.',
    inheritedTitle: 'Status übernommen',
    inherited:
      '{{name}} gehörte zum Risikogebiet {{parentName}}. Die RKI-Liste hat dafür keinen eigenen Eintrag, daher übernimmt Tickmark den Status.',
    outdatedTitle: 'Vielleicht gibt es eine neuere Liste',
    outdated:
      'Dies ist die Liste für {{year}}. Das RKI überarbeitet sie jedes Frühjahr. Suchen Sie nach einem App-Update.',
  },
  caveats: {
    risk: 'Zecken können überall in Deutschland Borreliose übertragen, unabhängig von dieser Karte.',
    no_risk:
      'FSME kommt auch außerhalb der Risikogebiete vor. Zudem können Zecken überall in Deutschland Borreliose übertragen.',
    outside:
      'Die Liste gilt nur für Deutschland. FSME und Borreliose gibt es auch in vielen anderen Ländern. Beachten Sie die Hinweise vor Ort.',
  },
  map: {
    description: 'Karte der ausgewiesenen FSME-Risikogebiete in Deutschland, die meisten im Süden',
    selection: '{{name}} ist umrandet',
    zoomIn: 'Karte vergrößern',
    zoomOut: 'Ganz Deutschland zeigen',
    riskDistricts: '{{designatedCount}} Risikogebiete',
    position: 'Standort',
    source: 'RKI {{year}}',
  },
  region: {
    title: 'Diese Region',
    type: 'Art des Kreises',
    state: 'Bundesland',
    since: 'Ausgewiesen seit',
    stateCount: 'Risikogebiete im Land',
    stateCountValue: '{{designatedCount}} von {{totalCount}}',
  },
  meaningSection: 'Was „Risikogebiet“ bedeutet',
  vaccinationSection: 'FSME-Impfung',
  facts: {
    definition: {
      title: 'Wo FSME häufiger auftritt',
      text: 'Das Robert Koch-Institut (RKI) weist Kreise aus, die allein oder mit ihren Nachbarn in fünf Jahren signifikant mehr als 1 Fall pro 100.000 Einwohner hatten.',
    },
    limits: {
      title: 'Keine Aussage zu Ihrer Zecke',
      text: 'Gezählt werden frühere Erkrankungen, nicht wie viele Zecken es gibt oder welche infiziert sind.',
    },
    recommendation: {
      title: 'In Risikogebieten empfohlen',
      text: 'Die Ständige Impfkommission (STIKO) empfiehlt die Impfung allen, die in Risikogebieten im In- oder Ausland Zecken ausgesetzt sind. Das gilt ebenso bei beruflichem Risiko, etwa in der Forst- oder Landwirtschaft.',
    },
    afterBite: {
      title: 'Rechtzeitig beraten lassen',
      text: 'Eine Impfung nach einem Stich kommt für diesen Stich in der Regel zu spät.',
    },
  },
  dataset: {
    version: 'Datenstand {{year}}: Robert Koch-Institut, {{version}}',
    borders: 'Grenzen: © GeoBasis-DE / BKG 2017 (Daten verändert)',
  },
  picker: {
    search: 'Kreis, Stadt oder Bundesland',
    placeholder: 'Zum Beispiel: München',
    designated: 'Risikogebiet',
    noMatchTitle: 'Kein Kreis gefunden',
    noMatch:
      'Kleinere Orte gehören zu einem Landkreis. Geben Sie den Kreis oder das Bundesland ein.',
    showAll: 'Alle Kreise anzeigen',
  },
};
