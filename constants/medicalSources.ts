export const SOURCE_TOPICS = ['removal', 'aftercare', 'lyme', 'emergency'] as const;

interface MedicalSource {
  publisher: string;
  /** A short title. It is not translated. */
  title: string;
  url: string;
  /** True for press and other reports; false for an authority, hospital or scientific source. */
  isSecondHand: boolean;
}

export const MEDICAL_SOURCES: Record<(typeof SOURCE_TOPICS)[number], MedicalSource[]> = {
  removal: [
    {
      publisher: 'LGL Bayern',
      title: 'Zeckenstich',
      url: 'https://www.lgl.bayern.de/gesundheit/infektionsschutz/infektionskrankheiten_a_z/borreliose/lyme_zeckenstich.htm',
      isSecondHand: false,
    },
    {
      publisher: 'Land Hessen',
      title: 'Zeckenstich und Zecke entfernen',
      url: 'https://familie.hessen.de/gesundheit-und-pflege/zecke-tigermuecke-und-co/zeckenstich-und-zecke-entfernen',
      isSecondHand: false,
    },
    {
      publisher: 'IQWiG',
      title: 'Removing ticks',
      url: 'http://www.informedhealthonline.org/sidgihgcp9qoap84e9aakciui5jjf4ph8qhpj/removing-ticks.915.en.html',
      isSecondHand: false,
    },
    {
      publisher: 'Notruf Niederösterreich',
      title: 'Vorgehen nach Zeckenstich',
      url: 'https://notrufnoe.com/policy-allgemeines/policy-telefonarzt-zecke/',
      isSecondHand: false,
    },
    {
      publisher: 'Seattle Children’s',
      title: 'Tick Bite',
      url: 'https://www.seattlechildrens.org/medical-conditions/symptom-index/tick-bite/',
      isSecondHand: false,
    },
    {
      publisher: 'Deutsche Apotheker Zeitung',
      title: 'Zange, Lasso & Co.',
      url: 'https://www.deutsche-apotheker-zeitung.de/news/artikel/2021/07/16/zange-lasso-co-welches-werkzeug-gegen-zecken',
      isSecondHand: true,
    },
    {
      publisher: 'Pharmazeutische Zeitung',
      title: 'Kinder vor Zeckenstichen schützen',
      url: 'https://www.pharmazeutische-zeitung.de/kinder-vor-zeckenstichen-schuetzen-132038/seite/2/?cHash=764283304715c99ef7f7d3058d6a5a80',
      isSecondHand: true,
    },
    {
      publisher: 'The Tick App',
      title: 'How to remove a tick',
      url: 'https://thetickapp.wordpress.com/tick-prevention/how-to-remove-a-tick/',
      isSecondHand: true,
    },
    {
      publisher: 'Zecken-Radar',
      title: 'Zeckenkarte',
      url: 'https://www.zecken-radar.de/zeckenkarte/',
      isSecondHand: true,
    },
    {
      publisher: 'selbst.de',
      title: 'Zeckenzangen und Co.',
      url: 'https://selbst.de/zeckenzangen-39507.html',
      isSecondHand: true,
    },
  ],
  aftercare: [
    {
      publisher: 'INRAE CiTIQUE',
      title: 'FAQ',
      url: 'https://www.citique.fr/faq/',
      isSecondHand: false,
    },
    {
      publisher: 'Winneshiek County Public Health',
      title: 'Tick removal and testing',
      url: 'https://www.winneshiekhealth.org/tick-season',
      isSecondHand: false,
    },
    {
      publisher: 'Thieme',
      title: 'Zeckenstich 6 Wochen im Auge behalten',
      url: 'https://natuerlich.thieme.de/aktuelles/nachrichten/detail/zeckenstich-6-wochen-im-auge-behalten-3672',
      isSecondHand: true,
    },
    {
      publisher: 'SRF',
      title: 'Wie nehme ich eine Zecke raus?',
      url: 'https://www.srf.ch/audio/ratgeber/wie-nehme-ich-eine-zecke-raus?id=a91871c8-c2f5-4234-9457-2593ecc9b42b',
      isSecondHand: true,
    },
    {
      publisher: 'Kieler Nachrichten',
      title: 'Zecken richtig loswerden',
      url: 'https://www.kn-online.de/gesundheit/zecken-richtig-loswerden-das-muessen-sie-beachten-TID7HPWQRRDIDCU5CWHIZP3T6U.html',
      isSecondHand: true,
    },
    {
      publisher: 'RNZ/dpa',
      title: 'Krabbelt die Zecke noch herum …',
      url: 'https://www.rnz.de/ratgeber/gesundheit_artikel,-Gesundheit-Krabbelt-die-Zecke-noch-herum-hilft-Klebeband-beim-Einfangen-_arid,94489.html',
      isSecondHand: true,
    },
  ],
  lyme: [
    {
      publisher: 'NICE NG95',
      title: 'Recommendations',
      url: 'https://nice.org.uk/guidance/ng95/chapter/recommendations',
      isSecondHand: false,
    },
    {
      publisher: 'NHS Highland',
      title: 'Lyme disease',
      url: 'https://rightdecisions.scot.nhs.uk/tam-treatments-and-medicines-nhs-highland/therapeutic-guidelines/antimicrobial-guidance/lyme-disease-antimicrobial/',
      isSecondHand: false,
    },
    {
      publisher: 'Parasites & Vectors 2015',
      title: 'Clinical case definitions',
      url: 'https://parasitesandvectors.biomedcentral.com/articles/10.1186/s13071-015-0777-6/tables/1',
      isSecondHand: false,
    },
    {
      publisher: 'Landkreis Oberspreewald-Lausitz',
      title: 'Borreliose',
      url: 'https://www.osl-online.de/seite/404939/borreliose.html?modus=drucken',
      isSecondHand: false,
    },
    {
      publisher: 'Ostsee-Zeitung',
      title: 'Muss man nach einem Zeckenbiss gleich ins Krankenhaus?',
      url: 'https://www.ostsee-zeitung.de/Nachrichten/Wissen/Muss-man-nach-einem-Zeckenbiss-gleich-ins-Krankenhaus',
      isSecondHand: true,
    },
    {
      publisher: 'Apotheken Umschau',
      title: 'Lyme-Borreliose',
      url: 'https://www.apotheken-umschau.de/print/article/11854',
      isSecondHand: true,
    },
    {
      publisher: 'Yahoo News',
      title: 'Disease that can appear as bruise',
      url: 'https://uk.news.yahoo.com/common-infectious-disease-appear-bruise-130504223.html',
      isSecondHand: true,
    },
    {
      publisher: 'stern',
      title: 'Sieben Hautphänomene',
      url: 'https://www.stern.de/gesundheit/sieben-hautphaenomene--was-rote-kreise-und-weisse-flecken-verraten_36018958-36018504.html',
      isSecondHand: true,
    },
  ],
  emergency: [
    {
      publisher: 'ECDC',
      title: 'Factsheet about TBE',
      url: 'https://ecdc.europa.eu/en/tick-borne-encephalitis/facts/factsheet',
      isSecondHand: false,
    },
    {
      publisher: 'CDC',
      title: 'TBE Signs and Symptoms',
      url: 'https://www.cdc.gov/vhf/tbe/symptoms/index.html',
      isSecondHand: false,
    },
    {
      publisher: 'St. Carolus Görlitz',
      title: 'Notaufnahme',
      url: 'https://carolus-goerlitz.de/notaufnahme',
      isSecondHand: false,
    },
    {
      publisher: 'DRK',
      title: 'Notfallnummern 112 oder 116117',
      url: 'https://remchingen.drk-pforzheim.de/aktuell/aktuelles-aus-dem-ortsverein/meldung.html?tx_news_pi1%5Baction%5D=detail&tx_news_pi1%5Bcontroller%5D=News&tx_news_pi1%5Bnews%5D=1015&cHash=913c8ebd4bb07507c72e2aec6db23c77',
      isSecondHand: false,
    },
    {
      publisher: 'UPMC',
      title: 'Lyme carditis',
      url: 'https://www.upmc.com/services/heart-vascular/conditions-treatments/lyme-carditis',
      isSecondHand: false,
    },
    {
      publisher: 'Banns Pharmacy (UK)',
      title: 'Tick-borne Encephalitis',
      url: 'https://www.bannspharmacyandaestheticshub.com/copy-of-rabies',
      isSecondHand: true,
    },
    {
      publisher: 'münchen.tv',
      title: 'Wann wählt man die 112?',
      url: 'https://www.muenchen.tv/europaeischer-tag-des-notrufs-wann-waehlt-man-die-112-207791/',
      isSecondHand: true,
    },
  ],
};
