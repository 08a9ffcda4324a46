import { fireEvent, render, screen } from '@testing-library/react-native';

import { BodySiteFigure } from '@/components/illustrations/body/BodySiteFigure';

// The figure is hidden from screen readers, so its regions have no role to query.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

describe('BodySiteFigure', () => {
  it.each([
    ['front', 'head'],
    ['front', 'neck'],
    ['front', 'torso'],
    ['front', 'groin'],
    ['front', 'leg'],
    ['back', 'neck'],
    ['back', 'knee-back'],
  ] as const)('selects the tapped region of the %s view: %s', (view, bodySite) => {
    const onSelect = jest.fn();
    render(<BodySiteFigure view={view} selectedSite={undefined} onSelect={onSelect} />);

    fireEvent.press(screen.getByTestId(`body-region-${view}-${bodySite}`, INCLUDE_HIDDEN));

    expect(onSelect).toHaveBeenCalledWith(bodySite);
  });

  it.each(['arm', 'armpit'])('has a left and a right %s region', (bodySite) => {
    render(<BodySiteFigure view="front" selectedSite={undefined} onSelect={jest.fn()} />);

    expect(screen.getAllByTestId(`body-region-front-${bodySite}`, INCLUDE_HIDDEN)).toHaveLength(2);
  });

  it.each([
    ['front', 'knee-back'],
    ['back', 'groin'],
  ] as const)('omits the region that the %s view cannot show: %s', (view, bodySite) => {
    render(<BodySiteFigure view={view} selectedSite={bodySite} onSelect={jest.fn()} />);

    expect(screen.queryByTestId(`body-region-${view}-${bodySite}`, INCLUDE_HIDDEN)).toBeNull();
  });

  it('is hidden from screen readers', () => {
    render(<BodySiteFigure view="front" selectedSite={undefined} onSelect={jest.fn()} />);

    expect(screen.queryByTestId('body-region-front-head')).toBeNull();
  });
});
