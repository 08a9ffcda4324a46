export const SOURCE_TOPICS = ['removal', 'lyme', 'tbe', 'risk'] as const;

interface MedicalSource {
  publisher: string;
  /** A short title. It is not translated. */
  title: string;
  url: `https://${string}`;
}

/** The main authorities, guidelines and journals. docs/medical-sources.md has the full list. */
export const MEDICAL_SOURCES: Record<(typeof SOURCE_TOPICS)[number], MedicalSource[]> = {
  removal: [
    {
      publisher: 'LGL Bayern',
      title: 'Zeckenstich',
      url: 'https://www.lgl.bayern.de/gesundheit/infektionsschutz/infektionskrankheiten_a_z/borreliose/lyme_zeckenstich.htm',
    },
    {
      publisher: 'Land Hessen',
      title: 'Zeckenstich und Zecke entfernen',
      url: 'https://familie.hessen.de/gesundheit-und-pflege/zecke-tigermuecke-und-co/zeckenstich-und-zecke-entfernen',
    },
  ],
  lyme: [
    {
      publisher: 'NICE NG95',
      title: 'Lyme disease guideline',
      url: 'https://nice.org.uk/guidance/ng95/chapter/recommendations',
    },
    {
      publisher: 'NHS Highland',
      title: 'Lyme disease',
      url: 'https://rightdecisions.scot.nhs.uk/tam-treatments-and-medicines-nhs-highland/therapeutic-guidelines/antimicrobial-guidance/lyme-disease-antimicrobial/',
    },
    {
      publisher: 'Parasites & Vectors 2015',
      title: 'Clinical case definitions',
      url: 'https://parasitesandvectors.biomedcentral.com/articles/10.1186/s13071-015-0777-6/tables/1',
    },
    {
      publisher: 'Hofhuis et al. 2017',
      title: 'Risk of Lyme disease after a tick bite',
      url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC5524385/',
    },
  ],
  tbe: [
    {
      publisher: 'ECDC',
      title: 'Factsheet about TBE',
      url: 'https://ecdc.europa.eu/en/tick-borne-encephalitis/facts/factsheet',
    },
    {
      publisher: 'CDC',
      title: 'TBE Signs and Symptoms',
      url: 'https://www.cdc.gov/vhf/tbe/symptoms/index.html',
    },
  ],
  risk: [
    {
      publisher: 'Robert Koch-Institut',
      title: 'Anlage zum Epid. Bulletin 17/2018',
      url: 'https://www.rki.de/DE/Aktuelles/Publikationen/Epidemiologisches-Bulletin/2018/17_18_Anlage.html?nn=16912350',
    },
    {
      publisher: 'Robert Koch-Institut',
      title: 'FAQ zur FSME-Impfung',
      url: 'https://www.rki.de/SharedDocs/FAQ/FSME/FSME-Impfung/FSME-Impfung.html',
    },
    {
      publisher: 'LGL Bayern',
      title: 'Risikogebiete für FSME',
      url: 'https://lgl.bayern.de/gesundheit/infektionsschutz/infektionskrankheiten_a_z/fsme/zecken_fsme_risikogebiete.htm',
    },
    {
      publisher: 'StMGP Bayern',
      title: 'Schützt die Impfung noch nach dem Zeckenstich?',
      url: 'https://stmgp.bayern.de/faq-items/schuetzt-die-impfung-noch-nach-dem-zeckenstich',
    },
  ],
};
