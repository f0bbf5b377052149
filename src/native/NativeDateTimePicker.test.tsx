import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { describePlatform } from '../../test/native/describePlatform';
import { nativeModules } from '../../test/native/nativeModules';
import { NativeDateTimePicker } from './NativeDateTimePicker';

const { RNCDatePicker: dateDialog, RNCTimePicker: timeDialog } = nativeModules;
const onConfirm = jest.fn();
const onCancel = jest.fn();

// Date.parse reads a date and time without an offset in the device's time zone.
const expectedBounds = {
  minimumDate: Date.parse('2027-01-09T12:00'),
  maximumDate: Date.parse('2027-01-12T11:00'),
};

function renderPicker({ isVisible = true } = {}) {
  render(
    <NativeDateTimePicker
      isVisible={isVisible}
      value="2027-01-10T08:00"
      minimum="2027-01-09T12:00"
      maximum="2027-01-12T11:00"
      minuteInterval={15}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />,
  );
}

describePlatform('ios', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });

  function getNativePicker() {
    return screen.UNSAFE_getByProps({ displayIOS: 'spinner' });
  }

  it('shows nothing while isVisible is false', () => {
    renderPicker({ isVisible: false });

    expect(screen.queryByText('Confirm')).toBeNull();
  });

  it('passes the bounds and the minute interval to a spinner', () => {
    renderPicker();

    expect(getNativePicker().props).toMatchObject({ ...expectedBounds, minuteInterval: 15 });
  });

  it('confirms the selected wall-clock time', () => {
    renderPicker();

    const nativeEvent = { timestamp: Date.parse('2027-01-11T14:45') };
    fireEvent(getNativePicker(), 'change', { nativeEvent });
    fireEvent.press(screen.getByText('Confirm'));

    expect(onConfirm).toHaveBeenCalledWith('2027-01-11T14:45');
  });

  it('cancels when Cancel is pressed', () => {
    renderPicker();

    fireEvent.press(screen.getByText('Cancel'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describePlatform('android', () => {
  const selectedDate = { action: 'dateSetAction', timestamp: Date.parse('2027-01-11T08:00') };
  const selectedTime = { action: 'timeSetAction', timestamp: Date.parse('2027-01-10T14:45') };

  it('opens no dialog while isVisible is false', () => {
    renderPicker({ isVisible: false });

    expect(dateDialog.open).not.toHaveBeenCalled();
  });

  it('passes the bounds to the date dialog', () => {
    dateDialog.open.mockReturnValueOnce(new Promise(() => {}));

    renderPicker();

    expect(dateDialog.open.mock.lastCall[0]).toMatchObject(expectedBounds);
  });

  it('confirms the date from one dialog with the time from the next', async () => {
    dateDialog.open.mockResolvedValueOnce(selectedDate);
    timeDialog.open.mockResolvedValueOnce(selectedTime);

    renderPicker();

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith('2027-01-11T14:45'));
  });

  it('cancels when the time dialog is dismissed', async () => {
    dateDialog.open.mockResolvedValueOnce(selectedDate);
    timeDialog.open.mockResolvedValueOnce({ action: 'dismissedAction' });

    renderPicker();

    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('cancels when a dialog fails to open', async () => {
    dateDialog.open.mockRejectedValueOnce(new Error('E_NO_ACTIVITY'));

    renderPicker();

    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  });
});
