import { computeLevel } from '@/lib/domain/level';
import { getReportLongEdge, selectReportPhotos } from '@/lib/domain/reportPhotos';

const FEVER = { code: 'fever', severity: 2, rashDiameterCm: null };
const SWELLING = { code: 'swelling', severity: 1, rashDiameterCm: null };

function buildRash(rashDiameterCm) {
  return { code: 'expanding_rash', severity: 1, rashDiameterCm };
}

/** `ids` is in time order. The letter of an id is its check-in, and `x` is the bite itself. */
function selectPhotoIds(ids, symptomsByCheckIn = {}) {
  const photos = ids.split(' ').map((id) => ({ id, checkInId: id[0] === 'x' ? null : id[0] }));
  const checkIns = [...'abcdefgh'].map((id) => {
    const symptoms = symptomsByCheckIn[id] ?? [];
    const checkInPhotos = photos.filter(({ checkInId }) => checkInId === id);
    return { id, symptoms, level: computeLevel(symptoms), photos: checkInPhotos };
  });
  return selectReportPhotos({ photos, checkIns }).map(({ id }) => id);
}

describe('selectReportPhotos', () => {
  it('ranks the highest level, the newest, the first, skin symptoms and the rest', () => {
    const photoIds = selectPhotoIds('x1 x2 a1 b1 c1 d1 e1 f1', { a: [SWELLING], b: [FEVER] });

    expect(photoIds).toEqual(['b1', 'f1', 'x1', 'a1', 'e1', 'd1']);
  });

  it('starts with the widest rash among check-ins of the same level', () => {
    expect(
      selectPhotoIds('a1 b1 c1', { a: [FEVER], b: [buildRash(9)], c: [buildRash(6)] })[0],
    ).toBe('b1');
  });

  it('skips a check-in of the highest level that has no photo', () => {
    expect(selectPhotoIds('x1 a1 c1', { a: [SWELLING], b: [FEVER] })[0]).toBe('a1');
  });

  it('takes one photo of each check-in with a skin symptom before a second of any', () => {
    const symptoms = { a: [SWELLING], b: [SWELLING], c: [SWELLING], d: [SWELLING] };

    expect(selectPhotoIds('a1 a2 b1 b2 c1 c2 d1 d2', symptoms)).toEqual([
      'd2',
      'a1',
      'c2',
      'b2',
      'd1',
      'c1',
    ]);
  });

  it('keeps all six photos of a bite without check-ins', () => {
    expect(selectPhotoIds('x1 x2 x3 x4 x5 x6')).toHaveLength(6);
  });
});

describe('getReportLongEdge', () => {
  it.each([
    [60, 800],
    [61, 480],
    [200, 480],
    [201, 320],
  ])('scales %i photos to %i pixels', (photoCount, expectedLongEdge) => {
    expect(getReportLongEdge(photoCount)).toBe(expectedLongEdge);
  });
});
