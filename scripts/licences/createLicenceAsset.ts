import type { LicenceAsset, LicensedWork } from '@/lib/licences';

export interface SourceWork extends Omit<LicensedWork, 'paragraphIndexes'> {
  /** The licence and notice files, as distributed. */
  texts: string[];
}

const HORIZONTAL_RULE = /^ ?[-=*_]{3,} ?$/gm;
/** A line break that neither follows a short line nor precedes a copyright notice or a list item. */
const HARD_WRAP = /(?<=.{45})\n(?!Copyright (\(c\)|©|\d)|[-*•] |\d+\. |[a-z]\. )/gi;

/** Removes the hard wrapping of `text`, which is wider than a phone. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/[^\S\n]+/g, ' ')
    .replace(HORIZONTAL_RULE, '')
    .replace(/ ?\n ?/g, '\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(HARD_WRAP, ' '));
}

/** Merges the versions of a package into one work with each distinct text. */
function mergeVersions(works: SourceWork[]): SourceWork[] {
  const worksByName = new Map<string, SourceWork>();
  for (const work of works) {
    const earlierTexts = worksByName.get(work.name)?.texts ?? [];
    worksByName.set(work.name, { ...work, texts: [...new Set([...earlierTexts, ...work.texts])] });
  }
  return [...worksByName.values()];
}

/** Sorts the works by name and stores each distinct paragraph once. */
export function createLicenceAsset(sourceWorks: SourceWork[]): LicenceAsset {
  const works = mergeVersions(sourceWorks).sort((first, second) =>
    first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1,
  );
  const paragraphs = [...new Set(works.flatMap(({ texts }) => texts.flatMap(splitParagraphs)))];
  return {
    paragraphs,
    works: works.map(({ texts, ...work }) => ({
      ...work,
      paragraphIndexes: texts.flatMap(splitParagraphs).map((text) => paragraphs.indexOf(text)),
    })),
  };
}
