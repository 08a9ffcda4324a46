import { getReportLongEdge, selectReportPhotos } from '@/lib/domain/reportPhotos';

/** An id that starts with `c` is a check-in photo; any other is a bite photo. */
function selectPhotoIds(ids) {
  const photos = ids.split(' ').map((id) => ({ id, checkInId: id.startsWith('c') ? id : null }));
  return selectReportPhotos(photos)
    .map(({ id }) => id)
    .join(' ');
}

describe('selectReportPhotos', () => {
  it('keeps all of six photos', () => {
    expect(selectPhotoIds('b1 b2 b3 c1 c2 c3')).toBe('b1 b2 b3 c1 c2 c3');
  });

  it('prefers the first bite photo and the newest check-in photos', () => {
    expect(selectPhotoIds('b1 b2 c1 c2 c3 c4 c5 c6')).toBe('b1 c2 c3 c4 c5 c6');
  });

  it('adds the other bite photos in time order up to the limit', () => {
    expect(selectPhotoIds('b1 b2 b3 b4 b5 b6 c1 c2')).toBe('b1 b2 b3 b4 c1 c2');
  });

  it('selects six check-in photos when there is no bite photo', () => {
    expect(selectPhotoIds('c1 c2 c3 c4 c5 c6 c7')).toBe('c2 c3 c4 c5 c6 c7');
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
