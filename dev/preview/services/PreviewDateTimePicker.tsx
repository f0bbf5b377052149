import { useRef, type ReactElement } from 'react';
import { Button } from '../../../src/components/common/Button';
import { ModalSheet } from '../../../src/components/common/ModalSheet';
import type { DateTimePickerProps } from '../../../src/services/dateTimePicker';

const INPUT_STYLE = { padding: 14, borderRadius: 12, border: '1px solid gray', fontSize: 16 };

/** Like Android's picker, it lets a typed time outside the bounds through. */
export function PreviewDateTimePicker(props: DateTimePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <ModalSheet isVisible={props.isVisible} title="Pick a time" onClose={props.onCancel}>
      <input
        ref={inputRef}
        type="datetime-local"
        aria-label="Date and time"
        defaultValue={props.value}
        min={props.minimum}
        max={props.maximum}
        step={props.minuteInterval * 60}
        style={INPUT_STYLE}
      />
      <Button
        label="Confirm"
        onPress={() => props.onConfirm(inputRef.current?.value || props.value)}
      />
    </ModalSheet>
  );
}
