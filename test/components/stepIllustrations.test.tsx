import { render, screen } from '@testing-library/react-native';

import { STEP_CONTENT } from '@/components/firstAid/stepContent';

// On a phone, the library parses transforms and colours itself, unlike in a browser.
jest.unmock('react-native-svg');

it.each(Object.entries(STEP_CONTENT))(
  'the drawing of %s renders as one image',
  (_, { Illustration }) => {
    render(<Illustration description="Description" />);

    expect(screen.getByRole('img', { name: 'Description' })).toBeOnTheScreen();
  },
);
