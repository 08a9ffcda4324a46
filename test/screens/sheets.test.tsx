import { screen, within } from '@testing-library/react-native';

import { chooseBodySite } from '@/test/support/formActions';
import { navigateBack, renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

function listScrollingButtons() {
  return within(screen.getByTestId('sheet-content')).queryAllByRole('button');
}

beforeEach(async () => {
  const device = await createTestDevice();
  device.dependencies.notificationScheduler.permission.status = 'requestable';
  await renderApp({ device });
  await pressButton('New bite');
  await chooseBodySite('Leg');
});

it('a confirmation keeps its buttons outside the scrolling content', async () => {
  await navigateBack();

  expect(listScrollingButtons()).toEqual([]);
});

it('the reminder explanation keeps its buttons outside the scrolling content', async () => {
  await pressButton('Save');

  expect(listScrollingButtons()).toEqual([]);
});

it('limits the font scale of the footer', async () => {
  await navigateBack();

  expect(screen.getByText('Keep editing')).toHaveProp('maxFontSizeMultiplier', 1.4);
});
