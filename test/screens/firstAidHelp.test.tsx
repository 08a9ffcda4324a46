import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';

import { renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';
import { pressButton } from '@/test/support/userActions';

function failNextOpenUrl() {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
}

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
});

describe('without a database', () => {
  it.each([
    ['/help/no-tool', 'Use your fingernails'],
    ['/help/tick-or-mole', 'Not sure? Don’t pull'],
    ['/help/difficult-spot', 'Eyelid or ear canal'],
    ['/help/stuck', 'Grip again and rock gently'],
    ['/help/mistakes', 'Don’t squeeze it'],
    ['/help/remnant', 'Usually harmless'],
    ['/help/questions', 'How likely is illness?'],
    ['/help/doctor', 'Call 112 for:'],
    ['/help/rash', 'Many never saw a tick'],
    ['/help/sources', 'No clinician has reviewed this advice'],
  ])('%s opens', async (initialUrl, expectedText) => {
    const device = await createTestDevice();
    jest.spyOn(device.dependencies, 'openDatabase').mockRejectedValue(new Error('disk I/O error'));

    await renderApp({ device, initialUrl });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Tick or mole?', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/help/tick-or-mole' });
  });

  it('has four magnified drawings', () => {
    expect(screen.getAllByRole('img', { name: /^Under a magnifying glass/ })).toHaveLength(4);
  });

  it('has the life-size drawing', () => {
    expect(screen.getByRole('img', { name: /life size/ })).toBeOnTheScreen();
  });

  it.each([
    [/^Inspect camera/, '/camera'],
    [/^Analyse/, '/analyse'],
    ['It’s a tick: remove it', '/first-aid'],
  ])('%s opens %s', async (name, expectedPathname) => {
    await pressButton(name);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('Difficult spot, or a child', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/help/difficult-spot' });
  });

  it('refers the eyelid and ear canal to a doctor while the topic is collapsed', () => {
    expect(
      screen.getByRole('button', { name: 'Eyelid or ear canal, Leave it to a doctor' }),
    ).toBeCollapsed();
  });

  it('shows the caution of an expanded topic', async () => {
    await pressButton(/^A frightened child/);

    expect(screen.getByText('Don’t pin the child down.')).toBeOnTheScreen();
  });

  it('links from the tick pliers to the tweezers guide', async () => {
    await pressButton(/^Tick pliers/);

    await pressButton('Change to tweezers');

    expect(screen).toHavePathname('/guide/tweezers');
  });
});

describe('Common questions', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/help/questions' });
    await pressButton(/^How likely is illness/);
  });

  it('shows the answer to the pressed question', () => {
    expect(screen.getByText(/no time is short enough to be safe/)).toBeOnTheScreen();
  });

  it('describes the drawing of the pressed question', () => {
    expect(screen.getByRole('img', { name: /100 people/ })).toBeOnTheScreen();
  });

  it('hides the answer on a second press', async () => {
    await pressButton(/^How likely is illness/);

    expect(screen.queryByText(/no time is short enough to be safe/)).not.toBeOnTheScreen();
  });

  it('expands one question at a time', async () => {
    await pressButton(/^Antibiotics/);

    expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Antibiotics/);
  });

  it('scrolls to the expanded question', () => {
    fireEvent(screen.getByRole('button', { expanded: true }), 'layout', {
      nativeEvent: { layout: { y: 408 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: true });
  });
});

describe('When to get help', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/help/doctor' });
  });

  it('starts with the signs for 112', () => {
    expect(screen.getAllByText(/\w/)[0]).toHaveTextContent('Call 112 for:');
  });

  it.each([
    /Nerve pain or tingling, mainly at night/,
    /Palpitations/,
    /weeks, months or years later/,
    /can work without a signal from your own network/,
  ])('states %s', (expectedText) => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('links to the rash page', async () => {
    await pressButton(/^Found a rash/);

    expect(screen).toHavePathname('/help/rash');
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

describe('Part left in?', () => {
  it('omits the advice for an attached tick', async () => {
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

  it('lists the sources behind Risk check', () => {
    expect(screen.getByRole('button', { name: /Risikogebiete für FSME/ })).toBeOnTheScreen();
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
