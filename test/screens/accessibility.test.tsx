import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { addSampleRecords } from '@/test/support/backupFiles';
import { renderApp } from '@/test/support/renderApp';
import { createTestDevice } from '@/test/support/testDevice';

// This suite visits every route, so it also passes each drawing through the library's own parsers.
jest.unmock('react-native-svg');

const ROUTES = [
  '/',
  '/tools',
  '/first-aid',
  '/settings',
  '/settings/about',
  '/data/backup',
  '/data/restore',
  '/data/delete',
  '/guide/tweezers',
  '/help/no-tool',
  '/help/remnant',
  '/help/doctor',
  '/help/sources',
  '/help/tick-or-mole',
  '/help/difficult-spot',
  '/help/stuck',
  '/help/questions',
  '/help/rash',
  '/bite/new',
  '/bite/:id',
  '/bite/:id/edit',
  '/bite/:id/check-in',
  '/bite/:id/compare',
  '/symptoms',
  '/doctor-visit',
  '/people',
  '/people/new',
  '/risk',
  '/camera',
  '/analyse',
  '/export',
  '/missing',
];

function findControls() {
  return screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      element.props.onClick &&
      !isHiddenFromAccessibility(element),
  );
}

function listDefects(control, namedControls) {
  const { minHeight = 0, height = 0 } = StyleSheet.flatten(control.props.style) ?? {};
  const label = control.props.accessibilityLabel;
  return [
    !namedControls.includes(control) && `${label} has no role or no name`,
    Math.max(minHeight, height) < 44 && `${label} is lower than 44 points`,
  ].filter(Boolean);
}

it.each(ROUTES)('every control at %s has a role, a name and a 44-point target', async (route) => {
  const device = await createTestDevice();
  const biteId = await addSampleRecords(device);

  await renderApp({ device, initialUrl: route.replace(':id', biteId) });

  const namedControls = screen.getAllByRole(/^(button|checkbox|link|radio|switch|tab)$/, {
    name: /\S/,
  });
  expect(findControls().flatMap((control) => listDefects(control, namedControls))).toEqual([]);
});
