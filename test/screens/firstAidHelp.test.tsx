import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

function failNextOpenUrl() {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
});

describe('First aid tab', () => {
  it.each([
    ['No tool with you?', 'Use your fingernails'],
    ['Tick is out: aftercare', 'Is the tick whole?'],
    ['When to get help', 'Call 112 for:'],
    ['Tick stuck or part left in?', 'Grip again and rock gently'],
    ['What not to do', 'Don’t squeeze it'],
    [/^Sources/, 'No clinician has reviewed this advice'],
  ])('opens %s', async (name, expectedText) => {
    await renderApp({ initialUrl: '/first-aid' });

    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens a guide in German', async () => {
    await renderApp({ initialUrl: '/first-aid', language: 'de' });

    await pressButton(/^Zeckenkarte/);

    expect(screen.getByRole('heading', { name: 'Schlitz wählen' })).toBeOnTheScreen();
  });
});

describe('When to get help', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/help/doctor' });
  });

  it.each([/^On light skin/, /^On dark skin/])('has two drawings described as %s', (name) => {
    expect(screen.getAllByRole('img', { name })).toHaveLength(2);
  });

  it.each([
    ['Call 116 117', 'tel:116117'],
    ['Call 112', 'tel:112'],
  ])('"%s" opens %s', async (name, expectedUrl) => {
    await pressButton(name);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it.each([
    ['Call 116 117', /dial 116 117 on another phone/],
    ['Call 112', /dial 112 on another phone/],
  ])('"%s" names the number when the device cannot call', async (name, expectedMessage) => {
    failNextOpenUrl();

    await pressButton(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('removes the message when a second call starts', async () => {
    failNextOpenUrl();
    await pressButton('Call 112');

    await pressButton('Call 112');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('Part is left in', () => {
  it('omits the advice for an attached tick when opened from the aftercare', async () => {
    await renderApp({ initialUrl: '/guide/aftercare' });

    await pressButton('Part left in the skin?');

    expect(screen.getByRole('heading', { name: 'Usually harmless' })).toBeOnTheScreen();
    expect(screen.queryByText('Grip again and rock gently')).not.toBeOnTheScreen();
  });
});

describe('Sources', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/help/sources' });
  });

  it('labels a secondary source', () => {
    expect(screen.getByRole('button', { name: /^Thieme/ })).toHaveTextContent(/secondary source/);
  });

  it('opens a source in the browser', async () => {
    await pressButton(/NICE NG95/);

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://nice.org.uk/guidance/ng95/chapter/recommendations',
    );
  });

  it('shows a message when a source cannot be opened', async () => {
    failNextOpenUrl();

    await pressButton(/NICE NG95/);

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
  });
});
