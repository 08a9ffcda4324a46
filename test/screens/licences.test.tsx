import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

describe('Licences', () => {
  it('opens from About', async () => {
    const view = await renderApp({ initialUrl: '/settings/about' });

    await pressButton(/^Licences/);

    expect(view.getPathname()).toBe('/settings/licences');
  });

  it.each([
    ['@babel/runtime, MIT', /^Copyright \(c\) 2014-present Sebastian McKenzie/],
    ['District boundaries, BKG VG250', '© GeoBasis-DE / BKG 2017 (Daten verändert)'],
    ['Place names, GeoNames', 'Creative Commons Attribution 4.0 International Public License'],
    [/^Training photos/, /^Pacheco et al\. 2020.*\(CC-BY-4\.0\)$/],
    ['Font, Figtree', /^DISCLAIMER\sTHE FONT SOFTWARE IS PROVIDED "AS IS"/],
  ])('shows the text of %s', async (rowName, expectedText) => {
    await renderApp({ initialUrl: '/settings/licences' });

    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('states the changes to a dataset in the app language', async () => {
    await renderApp({ initialUrl: '/settings/licence?name=GeoNames', language: 'de' });

    expect(screen.getByText(/Auszug der Orte in Deutschland, angepasst/)).toBeOnTheScreen();
  });

  it('shows the list for a link to an unknown work', async () => {
    const view = await renderApp({ initialUrl: '/settings/licence?name=unknown' });

    expect(view.getPathname()).toBe('/settings/licences');
  });
});
