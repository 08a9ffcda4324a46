import { listBodyMarkers, MARKER_RADIUS } from '@/lib/domain/bodyMarkers';
import { resolveBodyLocation } from '@/lib/domain/bodyPin';

describe('resolveBodyLocation', () => {
  it.each([
    ['front', 0, 20, 'head', null],
    ['back', -12, 35, 'head', 'left'],
    ['back', 0, 58, 'neck', null],
    ['front', -25, 93, 'armpit', 'right'],
    ['front', 48, 136, 'arm', 'left'],
    ['back', 48, 136, 'arm', 'right'],
    ['front', 10, 120, 'torso', 'left'],
    ['front', -12, 165, 'groin', 'right'],
    ['back', -12, 165, 'torso', 'left'],
    ['back', -17, 231, 'knee-back', 'left'],
    ['front', -17, 231, 'leg', 'right'],
  ])('maps the %s view at (%i, %i) to %s, side %s', (view, x, y, bodySite, bodySide) => {
    expect(resolveBodyLocation(view, { x, y })).toEqual({
      bodySite,
      bodySide,
      bodyPin: { view, x, y },
    });
  });

  it('moves a tap beside the leg onto the leg', () => {
    expect(resolveBodyLocation('front', { x: 60, y: 260 }).bodyPin).toEqual({
      view: 'front',
      x: 25,
      y: 260,
    });
  });
});

describe('listBodyMarkers', () => {
  it('marks both legs when the side is unknown', () => {
    const markers = listBodyMarkers([{ bodySite: 'leg', bodySide: null, bodyPin: null }]);

    expect(markers).toMatchObject([
      { number: 1, isExact: false, x: 20 },
      { number: 1, isExact: false, x: -20 },
    ]);
  });

  it('separates the labels of two pins at one point', () => {
    const location = resolveBodyLocation('front', { x: 17, y: 250 });

    const [first, second] = listBodyMarkers([location, location]).map(({ label }) => label);

    expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThanOrEqual(
      2 * MARKER_RADIUS,
    );
  });
});
