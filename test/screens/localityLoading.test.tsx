import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

const mockReadAsset = jest.fn(() => []);

jest.mock('@/assets/districts/localities.json', () => mockReadAsset());

it('reads the locality asset only when the search opens', async () => {
  await renderApp({ initialUrl: '/risk' });
  expect(mockReadAsset).not.toHaveBeenCalled();

  await pressButton('Find a place');

  expect(mockReadAsset).toHaveBeenCalledTimes(1);
});
