import { screen } from '@testing-library/react-native';

import { navigateBack, navigateTo, renderApp } from '@/test/support/renderApp';
import { pressButton, pressControl } from '@/test/support/userActions';

describe('First aid tab', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/first-aid' });
  });

  it('starts at Remove', () => {
    expect(screen.getByRole('radio', { name: 'Remove' })).toBeChecked();
  });

  it.each([
    ['Remove', /^No tool/, '/help/no-tool'],
    ['Remove', /^Tick or mole/, '/help/tick-or-mole'],
    ['Remove', /^Difficult spot/, '/help/difficult-spot'],
    ['Remove', /^It won’t come out/, '/help/stuck'],
    ['Remove', /^What not to do/, '/help/mistakes'],
    ['Remove', /^Sources/, '/help/sources'],
    ['Afterwards', /^Tick is out/, '/guide/aftercare'],
    ['Afterwards', /^Part left in/, '/help/remnant'],
    ['Afterwards', /^Common questions/, '/help/questions'],
    ['Warning signs', /^When to get help/, '/help/doctor'],
    ['Warning signs', /^Found a rash/, '/help/rash'],
  ])('under %s, %s opens %s', async (sectionName, buttonName, expectedPathname) => {
    await pressControl('radio', sectionName);

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });

  it.each(['Remove', 'Afterwards', 'Warning signs'])(
    'links to the signs for 112 under %s',
    async (sectionName) => {
      await pressControl('radio', sectionName);

      await pressButton('When to call 112');

      expect(screen).toHavePathname('/help/doctor');
    },
  );

  it('keeps its section when a help page closes', async () => {
    await pressControl('radio', 'Afterwards');
    await pressButton(/^Common questions/);

    await navigateBack();

    expect(screen.getByRole('radio', { name: 'Afterwards' })).toBeChecked();
  });

  it('returns to Remove when the Journal links to it', async () => {
    await pressControl('radio', 'Warning signs');
    await navigateTo('/');

    await pressButton('Open First aid');

    expect(screen.getByRole('radio', { name: 'Remove' })).toBeChecked();
  });

  it('returns to Remove when a modal links to it', async () => {
    await pressControl('radio', 'Warning signs');
    await navigateTo('/help/tick-or-mole');

    await pressButton('It’s a tick: remove it');

    expect(screen.getByRole('radio', { name: 'Remove' })).toBeChecked();
  });
});

it('shows Remove for an unknown section parameter', async () => {
  await renderApp({ initialUrl: '/first-aid?section=prevention' });

  expect(screen.getByRole('radio', { name: 'Remove' })).toBeChecked();
});

it('opens a guide in German', async () => {
  await renderApp({ initialUrl: '/first-aid', language: 'de' });

  await pressButton(/^Zecken\u00adkarte/);

  expect(screen.getByRole('heading', { name: 'Schlitz wählen' })).toBeOnTheScreen();
});
