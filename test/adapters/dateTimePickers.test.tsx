import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { withPickerSheet } from '@/components/form/withPickerSheet';
import { AndroidDateTimePicker } from '@/lib/adapters/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/lib/adapters/IosDateTimePicker';
import { createI18n } from '@/lib/i18n/createI18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_VALUE = new Date(2027, 5, 8, 14, 5);

const props = {
  mode: 'date',
  title: 'Date of the bite',
  value: new Date(2027, 5, 10, 14, 5),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('AndroidDateTimePicker', () => {
  function openDialog() {
    render(<AndroidDateTimePicker {...props} />);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('opens the dialog at the given value', () => {
    expect(openDialog()).toMatchObject({ mode: 'date', value: props.value, is24Hour: true });
  });

  it('keeps the open dialog when its parent renders again', () => {
    openDialog();

    screen.rerender(<AndroidDateTimePicker {...props} value={new Date()} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms through the latest callback', () => {
    const dialog = openDialog();
    const onConfirm = jest.fn();
    screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);

    dialog.onValueChange({}, SELECTED_VALUE);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', (callbackName) => {
    openDialog()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmounting', () => {
    openDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDateTimePicker in its sheet', () => {
  const PickerSheet = withPickerSheet(IosDateTimePicker);

  function openSheet(language = 'en') {
    render(
      <I18nextProvider i18n={createI18n(language)}>
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
          <PickerSheet {...props} />
        </SafeAreaInsetsContext>
      </I18nextProvider>,
    );
    return screen.UNSAFE_getByType(NativeDateTimePicker);
  }

  it('confirms the selection once, on Done', () => {
    fireEvent(openSheet(), 'valueChange', {}, SELECTED_VALUE);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
  });

  it('discards the selection when the sheet is dismissed', () => {
    fireEvent(openSheet(), 'valueChange', {}, SELECTED_VALUE);

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  it('follows the app language', () => {
    expect(openSheet('de')).toHaveProp('locale', 'de-DE');
  });

  it('sets no maximum date', () => {
    expect(openSheet()).not.toHaveProp('maximumDate');
  });
});
