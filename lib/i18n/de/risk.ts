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
    parentName: 'Kreis {{name}}',
  },
  designatedSince: 'Ausgewiesen seit {{year}}',
  accuracy: {
    meters: 'Standort auf {{meters}}\u00A0m genau',
    kilometers: 'Standort auf {{kilometers}}\u00A0km genau',
  },
  stored: {
    position: 'Erfasster Standort',
    abroad: 'Ausland',
    statusWithYear: '{{status}} (RKI-Liste {{year}})',
  },
  actions: {
    locate: 'Standort verwenden',
    locating: 'Ortung …',
    pick: 'Ort suchen',
    pickAnother: 'Anderen Ort suchen',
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
    hint: 'Ihr Standort bleibt auf diesem Gerät. Verwenden Sie ihn nur, wenn der Stich hier passiert ist.',
    outside: 'Außerhalb Deutschlands',
    remove: 'Ort entfernen',
    ambiguousTitle: 'In welchem Kreis war es?',
    ambiguous: 'Ihr Standort kann auf beiden Seiten der Grenze liegen.',
  },
  question: {
    pendingTitle: 'Auf den Standort warten?',
    pending: 'Ihr Gerät ermittelt ihn noch. Das dauert bis zu 15\u00A0Sekunden.',
    foundTitle: 'Standort ermittelt',
    failed: 'Sie können den Ort später ergänzen, wenn Sie den Stich bearbeiten.',
    wait: 'Warten',
    saveWith: 'Mit Standort speichern',
    saveWithout: 'Ohne Standort speichern',
  },
  lookupStates: {
    locating: {
      title: 'Standort wird ermittelt …',
      message: 'Das dauert bis zu 15\u00A0Sekunden.',
    },
    refining: {
      title: 'Genauerer Standort wird ermittelt …',
      message: 'Das Ergebnis kann sich noch ändern.',
    },
    denied: {
      title: 'Kein Zugriff auf Ihren Standort',
      message:
        'Suchen Sie einen Ort oder erlauben Sie den Zugriff in den Einstellungen des Geräts.',
    },
    servicesOff: {
      title: 'Die Ortungsdienste sind aus',
      message:
        'Schalten Sie die Ortung in den Einstellungen des Geräts ein oder suchen Sie einen Ort.',
    },
    timeout: {
      title: 'Kein Standort nach 15\u00A0Sekunden',
      message:
        'Ohne Empfang kann es länger dauern. Versuchen Sie es unter freiem Himmel erneut oder suchen Sie einen Ort.',
    },
    unavailable: {
      title: 'Ihr Standort ist nicht verfügbar',
      message: 'Versuchen Sie es erneut oder suchen Sie einen Ort.',
    },
    geometry: {
      title: 'Die Kreisgrenzen sind nicht lesbar',
      message: 'Ihr Standort lässt sich keinem Kreis zuordnen. Sie können aber einen Ort suchen.',
    },
  },
  notes: {
    unreliableTitle: 'Das Ergebnis ist unsicher',
    lowAccuracy:
      'Ihr Standort kann um mehr als 5 km abweichen. Versuchen Sie es unter freiem Himmel erneut.',
    unknownAccuracy: 'Ihr Gerät hat nicht gemeldet, wie genau der Standort ist.',
    approximate: 'Tickmark sieht nur Ihren ungefähren Standort. Er kann um Kilometer abweichen.',
    nearbyTitle: 'Ganz in der Nähe: {{name}}',
    nearPosition: {
      risk: 'Vielleicht sind Sie schon dort. Dieser Kreis ist ein ausgewiesenes FSME-Risikogebiet.',
      no_risk: 'Vielleicht sind Sie schon dort. Dieser Kreis ist kein ausgewiesenes Risikogebiet.',
    },
    nearLocality: {
      risk: 'Schon ein Spaziergang kann dorthin führen. Dieser Kreis ist ein ausgewiesenes FSME-Risikogebiet.',
      no_risk:
        'Schon ein Spaziergang kann dorthin führen. Dieser Kreis ist kein ausgewiesenes Risikogebiet.',
    },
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
    marker: '{{name}} ist markiert',
    zoomIn: 'Karte vergrößern',
    zoomOut: 'Ganz Deutschland zeigen',
    riskDistricts: '{{designatedCount}} Risikogebiete (RKI {{year}})',
    position: 'Standort',
    hint: 'Tippen Sie auf einen Kreis',
  },
  trip: {
    title: 'Vor dem Ausflug',
    clothing: {
      title: 'Haut bedecken',
      text: 'Tragen Sie lange, helle Kleidung, geschlossene Schuhe und die Socken über der Hose.',
    },
    repellent: {
      title: 'Zeckenspray nutzen',
      text: 'Icaridin oder Citriodiol schützt für begrenzte Zeit und nur dort, wo Sie es auftragen.',
    },
    bodyCheck: {
      title: 'Danach absuchen',
      text: 'Duschen und den ganzen Körper absuchen. Kleidung bei 60\u00A0°C waschen oder heiß trocknen.',
    },
    vaccination: {
      title: 'Rechtzeitig impfen',
      text: 'Der Schutz vor FSME braucht mehrere Dosen und mindestens vier Wochen. Vor Borreliose schützt die Impfung nicht.',
      recommendation:
        'Die Ständige Impfkommission (STIKO) empfiehlt die Impfung allen, die in Risikogebieten Zecken ausgesetzt sind, und bei beruflichem Risiko, etwa in der Forst- oder Landwirtschaft. Nach einem Stich kommt sie für diesen Stich in der Regel zu spät.',
    },
  },
  meaningSection: 'Was „Risikogebiet“ bedeutet',
  facts: {
    definition: {
      title: 'Wo FSME häufiger auftritt',
      text: 'Das Robert Koch-Institut (RKI) weist Kreise aus, die allein oder mit ihren Nachbarn in fünf Jahren signifikant mehr als 1 Fall pro 100.000 Einwohner hatten.',
    },
    limits: {
      title: 'Keine Aussage zu Ihrer Zecke',
      text: 'Gezählt werden frühere Erkrankungen, nicht wie viele Zecken es gibt oder welche infiziert sind.',
    },
  },
  dataset: {
    version: 'Datenstand {{year}}: Robert Koch-Institut, {{version}}',
    borders: 'Grenzen: © GeoBasis-DE / BKG 2017 (Daten verändert)',
    places: 'Ortsnamen: BKG und GeoNames (CC BY 4.0)',
  },
  picker: {
    search: 'Stadt, Dorf oder Kreis',
    placeholder: 'Zum Beispiel: Füssen',
    designated: 'Risikogebiet',
    undesignated: 'Nicht ausgewiesen',
    suggestions: 'Meinten Sie',
    noMatch: {
      title: 'Kein Ort gefunden',
      message:
        'Versuchen Sie es mit der nächsten Stadt oder dem Kreis. Die Liste gilt nur für Deutschland.',
    },
    postcode: {
      title: 'Bitte den Ort eingeben',
      message: 'Die Liste enthält Ortsnamen, aber keine Postleitzahlen.',
    },
  },
};
