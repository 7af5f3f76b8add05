import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { pressControl } from '../../../../dev/testing/appDriver';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { describeOnPlatform } from '../../../../dev/testing/describeOnPlatform';
import { AppProviders } from '../../../app/providers/AppProviders';
import { NativeDatePicker } from '../device/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_ON_5_JANUARY = new Date(2027, 0, 5, 23, 30);

async function renderPicker() {
  const handlers = { onSelect: jest.fn(), onDismiss: jest.fn() };
  render(
    <AppProviders dependencies={createTestDevice({ url: '' })}>
      <NativeDatePicker title="Date" value="2027-01-12" {...handlers} />
    </AppProviders>,
  );
  await act(async () => {});
  return handlers;
}

function getAndroidOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

describeOnPlatform('android', 'NativeDatePicker', () => {
  it('selects the local date of the Android dialog', async () => {
    const { onSelect } = await renderPicker();

    getAndroidOptions().onValueChange!({} as never, LATE_ON_5_JANUARY);

    expect(onSelect).toHaveBeenCalledWith('2027-01-05');
  });

  it('reports a cancelled Android dialog', async () => {
    const { onDismiss } = await renderPicker();

    getAndroidOptions().onDismiss!();

    expect(onDismiss).toHaveBeenCalled();
  });
});

describeOnPlatform('ios', 'NativeDatePicker', () => {
  it('selects the date of the iOS calendar on Done', async () => {
    const { onSelect } = await renderPicker();

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, LATE_ON_5_JANUARY);
    await pressControl('Done');

    expect(onSelect.mock.calls).toEqual([['2027-01-05']]);
  });
});
