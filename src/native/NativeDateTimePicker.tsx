import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { useTheme } from '../styles/theme';

/** The system pickers work in the phone's time zone, so wall-clock values pass as local dates. */
export function NativeDateTimePicker({
  isVisible,
  value,
  minimum,
  maximum,
  minuteInterval,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode="datetime"
      date={parseISO(value)}
      minimumDate={minimum ? parseISO(minimum) : undefined}
      maximumDate={maximum ? parseISO(maximum) : undefined}
      minuteInterval={minuteInterval}
      isDarkModeEnabled={scheme === 'dark'}
      themeVariant={scheme}
      buttonTextColorIOS={colors.secondary}
      onConfirm={(date) => onConfirm(lightFormat(date, "yyyy-MM-dd'T'HH:mm"))}
      onCancel={onCancel}
      onError={onCancel}
    />
  );
}
