// Runs the bite form through the platform's picker adapter, down to the mocked native module.
import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { withPickerSheet } from '@/components/form/withPickerSheet';
import { AndroidDateTimePicker } from '@/lib/adapters/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/lib/adapters/IosDateTimePicker';
import { chooseBodySite } from '@/test/support/formActions';
import { loadBites } from '@/test/support/journalRecords';
import { advanceTimers, renderApp } from '@/test/support/renderApp';
import { pressButton } from '@/test/support/userActions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { DateTimePicker, confirmNativeValue } = Platform.select({
  ios: {
    DateTimePicker: withPickerSheet(IosDateTimePicker),
    async confirmNativeValue(value) {
      fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, value);
      await pressButton('Done');
    },
  },
  android: {
    DateTimePicker: AndroidDateTimePicker,
    async confirmNativeValue(value) {
      act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, value));
      await advanceTimers();
    },
  },
});

it.each([
  [/^Found, Date/, '2027-06-08T10:00', '2027-06-08T08:00:00.000Z', 120],
  [/^Found, Date/, '2027-03-20T10:00', '2027-03-20T09:00:00.000Z', 60],
  [/^Found, Time/, '2027-06-10T00:30:42', '2027-06-09T22:30:00.000Z', 120],
])(
  'stores the value of %s, %s, with its offset',
  async (fieldName, localTime, bittenAt, bittenAtOffset) => {
    const { device } = await renderApp({ initialUrl: '/bite/new', components: { DateTimePicker } });
    await chooseBodySite('Leg');
    await pressButton(/^Found:/);
    await pressButton(fieldName);

    await confirmNativeValue(new Date(localTime));
    await pressButton('Save');

    expect(loadBites(device)).toMatchObject([{ bittenAt, bittenAtOffset }]);
  },
);
