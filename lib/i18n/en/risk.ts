export const risk = {
  title: 'Risk check',
  statuses: {
    risk: 'Inside designated TBE risk district',
    no_risk: 'Not in a designated risk district',
    outside: 'Outside Germany – no data',
    unknown: 'Risk status unknown',
  },
  district: {
    city: 'City',
    rural: 'Rural district',
    cityName: '{{name}} (city)',
    ruralName: '{{name}} (rural district)',
    parentName: '{{name}} district',
  },
  designatedSince: 'Designated since {{year}}',
  accuracy: {
    meters: 'Location accurate to {{meters}}\u00A0m',
    kilometers: 'Location accurate to {{kilometers}}\u00A0km',
  },
  stored: {
    position: 'Recorded location',
    abroad: 'Abroad',
    statusWithYear: '{{status}} (RKI list {{year}})',
  },
  actions: {
    locate: 'Use my location',
    locating: 'Locating…',
    pick: 'Find a place',
    pickAnother: 'Look up another place',
  },
  intro: {
    title: 'Are you in a TBE risk area?',
    message:
      'Check the risk of tick-borne encephalitis (FSME in German), here or at your destination.',
    once: 'Reads your location once, never in the background',
    private: 'Your location stays on this phone',
    offline: 'Works without a signal',
  },
  form: {
    hint: 'Use your location only if the bite happened here. It stays on this phone.',
    outside: 'Outside Germany',
    remove: 'Remove location',
    ambiguousTitle: 'Which district was it?',
    ambiguous: 'Your location could be on either side of the border.',
  },
  question: {
    pendingTitle: 'Wait for your location?',
    pending: 'Your phone is still finding it. This takes up to 15\u00A0seconds.',
    foundTitle: 'Location found',
    failed: 'You can add the place later by editing the bite.',
    wait: 'Wait',
    saveWith: 'Save with location',
    saveWithout: 'Save without location',
  },
  lookupStates: {
    locating: {
      title: 'Finding your location…',
      message: 'This takes up to 15\u00A0seconds.',
    },
    refining: {
      title: 'Waiting for a more precise location…',
      message: 'The result may still change.',
    },
    denied: {
      title: 'No access to your location',
      message: 'Search for a town or district, or allow location access in the system settings.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: 'Turn them on in your phone’s settings and try again, or search for a place.',
    },
    timeout: {
      title: 'No location after 15 seconds',
      message:
        'It can take longer without a signal. Try again under open sky, or search for a place.',
    },
    unavailable: {
      title: 'Your location is not available',
      message: 'Try again, or search for a town or district.',
    },
    geometry: {
      title: 'The district boundaries could not be read',
      message: 'Your location cannot be matched to a district. You can still search for a place.',
    },
  },
  notes: {
    unreliableTitle: 'This result may be unreliable',
    lowAccuracy: 'Your location may be off by more than 5 km. Try again under open sky.',
    unknownAccuracy: 'Your phone did not say how accurate the location is.',
    approximate: 'Tickmark can only see your approximate location, which may be kilometres off.',
    nearbyTitle: 'Close to {{name}}',
    nearPosition: {
      risk: 'You may be in that district. It is a designated TBE risk district.',
      no_risk: 'You may be in that district. It is not a designated risk district.',
    },
    nearLocality: {
      risk: 'A short walk can take you there. It is a designated TBE risk district.',
      no_risk: 'A short walk can take you there. It is not a designated risk district.',
    },
    inheritedTitle: 'Status carried over',
    inherited:
      '{{name}} was part of the designated {{parentName}}. The RKI list does not name it separately, so Tickmark carries the status over.',
    outdatedTitle: 'A newer list may exist',
    outdated:
      'This is the list for {{year}}. The RKI revises it every spring, so look for an app update.',
  },
  caveats: {
    risk: 'Ticks can carry Lyme disease everywhere in Germany, whatever this map shows.',
    no_risk:
      'TBE also occurs outside the risk districts, and ticks can carry Lyme disease everywhere in Germany.',
    outside:
      'The list covers Germany only. TBE and Lyme disease occur in many other countries too, so follow the local health advice.',
  },
  map: {
    description: 'Map of Germany with the designated TBE risk districts, most of them in the south',
    selection: '{{name}} is outlined',
    marker: '{{name}} is marked',
    zoomIn: 'Zoom in on the map',
    zoomOut: 'Show all of Germany',
    riskDistricts: '{{designatedCount}} risk districts (RKI {{year}})',
    position: 'You',
    hint: 'Tap a district to check it',
  },
  trip: {
    title: 'Before you go',
    clothing: {
      title: 'Cover up',
      text: 'Wear long, pale clothes and closed shoes. Pull your socks over your trousers.',
    },
    repellent: {
      title: 'Use a repellent',
      text: 'Icaridin or citriodiol protects for a limited time, and only where you apply it.',
    },
    bodyCheck: {
      title: 'Check afterwards',
      text: 'Shower and search your whole body. Wash clothes at 60\u00A0°C or tumble-dry them hot.',
    },
    vaccination: {
      title: 'Vaccinate early',
      text: 'Protection from TBE takes several doses and at least four weeks. The vaccine does not cover Lyme disease.',
      recommendation:
        'Germany’s vaccination committee (STIKO) advises vaccination for anyone exposed to ticks in a risk area, and for people at risk through work such as forestry or farming. After a bite, it generally comes too late for that bite.',
    },
  },
  meaningSection: 'What a designation means',
  facts: {
    definition: {
      title: 'It marks where TBE is more common',
      text: 'The Robert Koch Institute (RKI) designates a district when its cases, alone or with its neighbours, were significantly above 1 per 100,000 residents within five years.',
    },
    limits: {
      title: 'It says nothing about your tick',
      text: 'It counts past cases in people, not how many ticks there are or which are infected.',
    },
  },
  dataset: {
    version: 'Dataset {{year}}: Robert Koch Institute, {{version}}',
    borders: 'Boundaries: © GeoBasis-DE / BKG 2017 (Daten verändert)',
    places: 'Place names: BKG and GeoNames (CC BY 4.0)',
  },
  picker: {
    search: 'Town, village or district',
    placeholder: 'For example: Füssen',
    designated: 'Risk district',
    undesignated: 'Not designated',
    suggestions: 'Did you mean',
    noMatch: {
      title: 'No place found',
      message: 'Try the nearest town or the district. The list covers Germany only.',
    },
    postcode: {
      title: 'Please type the town',
      message: 'The list has the names of places, but no postcodes.',
    },
  },
};
