import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/renderApp';

describe('app language', () => {
  it.each([
    ['en', 'First aid'],
    ['de', 'Erste Hilfe'],
    ['fr', 'First aid'],
  ])('with the phone language %s shows the title "%s"', async (language, expectedTitle) => {
    await renderApp({ initialUrl: '/first-aid', language });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
