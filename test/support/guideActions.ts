import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './userActions';

export const PAGE_WIDTH = 390;

export function layOutPager() {
  fireEvent(screen.getByTestId('step-pager'), 'layout', {
    nativeEvent: { layout: { width: PAGE_WIDTH, height: 600 } },
  });
}

/** `pageOffset` counts pages from the first step, and can lie between two. */
export function swipeToPage(pageOffset) {
  layOutPager();
  fireEvent.scroll(screen.getByTestId('step-pager'), {
    nativeEvent: {
      contentOffset: { x: pageOffset * PAGE_WIDTH },
      layoutMeasurement: { width: PAGE_WIDTH },
    },
  });
}

export async function selectListedStep(name) {
  await pressButton('All steps');
  await pressButton(name);
}
