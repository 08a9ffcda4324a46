export const about = {
  title: 'About',
  subtitle: 'Disclaimer, privacy and sources',
  tagline: 'Tick bite journal',
  version: 'Version {{version}}',
  disclaimer: {
    limits: {
      title: 'Not a diagnosis',
      text: 'Tickmark keeps your own observations and gives general information. Its traffic-light levels and photo analysis cannot detect or rule out an illness.',
    },
    help: { title: 'If you feel unwell', text: 'See a doctor. In an emergency, call 112.' },
  },
  privacy: {
    local: {
      title: 'Nothing is sent anywhere',
      text: 'No account, no adverts, no tracking. Photos are analysed on this phone.',
    },
    cloud: {
      title: 'Not in your cloud backup',
      text: 'iCloud and Google backups leave the journal out. Save a backup before you change phones.',
    },
    location: {
      title: 'Location only when you ask',
      text: 'A location is stored only if you add it to a bite. Photos are saved without location data.',
    },
    sharing: {
      title: 'You decide what to share',
      text: 'A PDF or backup goes only where you send it. Neither is encrypted.',
    },
  },
  sourcesSection: 'Sources and licences',
  sources: {
    medical: { title: 'Medical sources', text: 'What the advice is based on' },
    riskAreas: {
      title: 'TBE (FSME) risk areas',
      text: 'As designated by the Robert Koch Institute (RKI) in {{year}}',
    },
    boundaries: {
      title: 'District boundaries',
      text: '© GeoBasis-DE / BKG 2017 (Daten verändert)',
    },
    places: { title: 'Place names', text: 'BKG and GeoNames (CC BY 4.0)' },
    model: {
      title: 'Photo analysis',
      text: 'Inception V3, adapted with openly licensed photos from Wikimedia Commons, PAD-UFES-20 and Flickr',
    },
  },
  licences: {
    title: 'Licences',
    subtitle: 'Data, photos, font and software',
    introduction: 'Tickmark is built on the open work of others.',
    librariesSection: 'Software',
    libraryTitle: 'Licence',
    purposes: {
      boundaries: {
        title: 'District boundaries',
        text: 'Boundaries and municipality names from Germany’s Federal Agency for Cartography and Geodesy, merged into today’s districts and simplified. The GeoNutzV regulation allows their use with this credit.',
      },
      localities: {
        title: 'Place names',
        text: 'The place search uses an extract of the places in Germany, adapted and assigned to their districts.',
      },
      model: {
        title: 'Photo analysis',
        text: 'Tickmark uses a modified copy of this image model.',
      },
      trainingPhotos: {
        title: 'Training photos',
        text: 'The photo analysis learned from these photos and from others in the public domain. None of them is part of the app.',
      },
      font: { title: 'Font', text: 'The typeface of this app.' },
      icons: { title: 'Icons', text: 'Tickmark includes this icon set.' },
    },
  },
};
