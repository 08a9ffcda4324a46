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
  },
  accuracy: {
    meters: 'Location accurate to {{meters}}\u00A0m',
    kilometers: 'Location accurate to {{kilometers}}\u00A0km',
  },
  stored: {
    position: 'Recorded location',
    statusWithYear: '{{status}} (RKI list {{year}})',
  },
  actions: {
    locate: 'Use my location',
    locating: 'Locating…',
    pick: 'Choose a district',
    pickAnother: 'Look up another district',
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
    label: 'District (for the TBE risk)',
    hint: 'Use your location only if the bite happened here. It stays on this phone.',
    remove: 'Remove location',
    ambiguous: 'Your location is too imprecise. Please choose the district.',
  },
  lookupStates: {
    locating: {
      title: 'Finding your location…',
      message: 'This takes up to 15 seconds.',
    },
    denied: {
      title: 'No access to your location',
      message: 'Choose a district from the list, or allow location access in the system settings.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: 'Turn them on in your phone’s settings and try again, or choose a district.',
    },
    timeout: {
      title: 'No location after 15 seconds',
      message:
        'It can take longer without a signal. Try again under open sky, or choose a district.',
    },
    unavailable: {
      title: 'Your location is not available',
      message: 'Try again, or choose a district from the list.',
    },
    geometry: {
      title: 'The district boundaries could not be read',
      message: 'Your location cannot be matched to a district. You can still choose one yourself.',
    },
  },
  notes: {
    unreliableTitle: 'This result may be unreliable',
    lowAccuracy: 'Your location may be off by more than 5 km. Try again under open sky.',
    unknownAccuracy: 'Your phone did not say how accurate the location is.',
    approximate: 'Tickmark can only see your approximate location, which may be kilometres off.',
    nearbyTitle: 'Close to {{name}}',
    nearbyDesignated: 'You may be in that district. It is a designated TBE risk district.',
    nearbyUndesignated: 'You may be in that district. It is not a designated risk district.',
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
    zoomIn: 'Zoom in on the map',
    zoomOut: 'Show all of Germany',
    riskDistricts: '{{designatedCount}} risk districts',
    position: 'You',
    source: 'RKI {{year}}',
  },
  region: {
    title: 'This region',
    type: 'District type',
    state: 'State',
    since: 'Designated since',
    stateCount: 'Risk districts in this state',
    stateCountValue: '{{designatedCount}} of {{totalCount}}',
  },
  meaningSection: 'What a designation means',
  vaccinationSection: 'TBE vaccination',
  facts: {
    definition: {
      title: 'It marks where TBE is more common',
      text: 'The Robert Koch Institute (RKI) designates a district when its cases, alone or with its neighbours, were significantly above 1 per 100,000 residents within five years.',
    },
    limits: {
      title: 'It says nothing about your tick',
      text: 'It counts past cases in people, not how many ticks there are or which are infected.',
    },
    recommendation: {
      title: 'Recommended in risk areas',
      text: 'Germany’s vaccination committee (STIKO) advises it for anyone exposed to ticks in a risk area, in Germany or abroad, and for people at risk through work such as forestry or farming.',
    },
    afterBite: {
      title: 'Ask your doctor in good time',
      text: 'A vaccination after a bite generally comes too late for that bite.',
    },
  },
  dataset: {
    version: 'Dataset {{year}}: Robert Koch Institute, {{version}}',
    borders: 'Boundaries: © GeoBasis-DE / BKG 2017 (Daten verändert)',
  },
  picker: {
    search: 'District, city or state',
    placeholder: 'For example: München',
    designated: 'Risk district',
    noMatchTitle: 'No district found',
    noMatch: 'Smaller towns belong to a rural district (Landkreis). Search for that or the state.',
    showAll: 'Show all districts',
  },
};
