import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTimers } from './renderApp';
import { pressButton, pressControl } from './userActions';

export async function chooseBodySite(siteName) {
  await pressButton('Choose from list');
  await pressControl('radio', siteName);
}

export async function chooseSymptom(symptomName, severityName = '1 Mild') {
  await pressControl('switch', symptomName);
  const severityGroup = within(screen.getByLabelText(`Severity: ${symptomName}`));
  fireEvent.press(severityGroup.getByRole('radio', { name: severityName }));
  await advanceTimers();
}
