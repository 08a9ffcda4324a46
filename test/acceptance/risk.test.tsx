import { screen } from '@testing-library/react-native';

import { GENGENBACH, PARIS } from '@/test/support/positions';
import { advanceTimers, renderApp } from '@/test/support/renderApp';
import { searchPlace } from '@/test/support/riskActions';
import { pressButton } from '@/test/support/userActions';

async function openRiskCheck(permissionStatus, position = null) {
  const { device } = await renderApp({ initialUrl: '/tools' });
  device.dependencies.positionProvider.permission.status = permissionStatus;
  device.dependencies.positionProvider.position = position;
  await pressButton(/^Risk check/);
}

async function runRiskCheck(position) {
  await openRiskCheck('requestable', position);
  await pressButton('Use my location');
  await advanceTimers(1000);
}

describe('acceptance check 6: a position inside a designated district', () => {
  it('shows the designation with the district name', async () => {
    await runRiskCheck(GENGENBACH);

    expect(screen.getByText('Inside designated TBE risk district: Ortenaukreis')).toBeVisible();
  });
});

describe('acceptance check 7: a position in a foreign country', () => {
  it('shows that there is no data', async () => {
    await runRiskCheck(PARIS);

    expect(screen.getByText('Outside Germany – no data')).toBeVisible();
  });
});

describe('acceptance check 8: location permission denied', () => {
  it.each([
    [/^Heilbronn, City/, 'Not in a designated risk district'],
    [
      /^Heilbronn, Rural district/,
      'Inside designated TBE risk district: Heilbronn (rural district)',
    ],
  ])('offers the picker, where %s gives "%s"', async (rowName, expectedText) => {
    await openRiskCheck('denied');

    await searchPlace('heilbronn');
    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
