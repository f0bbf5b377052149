import type { ReactElement } from 'react';
import {
  CAMERA_HARDWARE_STATES,
  POSITIONS,
  SCREEN_SIZES,
  useDeviceStore,
  type DeviceState,
} from '../deviceStore';
import { simulateReturnToApp } from './simulateReturnToApp';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'];

interface SettingProps {
  label: string;
  settingName: keyof DeviceState;
}

function SettingCheckbox({ label, settingName }: SettingProps): ReactElement {
  const isChecked = useDeviceStore((state) => state[settingName] === true);
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={() => useDeviceStore.setState({ [settingName]: !isChecked })}
      />{' '}
      {label}
    </label>
  );
}

interface SettingSelectProps extends SettingProps {
  options: string[];
  onChange?(): void;
}

function SettingSelect({
  label,
  settingName,
  options,
  onChange,
}: SettingSelectProps): ReactElement {
  const value = useDeviceStore((state) => String(state[settingName]));
  return (
    <label>
      {label}{' '}
      <select
        aria-label={label}
        value={value}
        onChange={(event) => {
          useDeviceStore.setState({ [settingName]: event.target.value });
          onChange?.();
        }}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function PermissionSelect(props: SettingProps): ReactElement {
  return <SettingSelect options={PERMISSION_STATUSES} onChange={simulateReturnToApp} {...props} />;
}

export function DeviceControls(): ReactElement {
  return (
    <>
      <fieldset>
        <legend>Device</legend>
        <SettingCheckbox label="Go offline" settingName="isOffline" />
        <SettingCheckbox label="Slow connection" settingName="isConnectionSlow" />
        <SettingSelect
          label="Position"
          settingName="positionName"
          options={Object.keys(POSITIONS)}
        />
        <SettingSelect
          label="Screen"
          settingName="screenSize"
          options={Object.keys(SCREEN_SIZES)}
        />
        <SettingSelect
          label="Camera hardware"
          settingName="cameraHardware"
          options={[...CAMERA_HARDWARE_STATES]}
          onChange={simulateReturnToApp}
        />
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        <PermissionSelect label="Location" settingName="location" />
        <PermissionSelect label="Camera" settingName="camera" />
        <PermissionSelect label="Photo library" settingName="photoLibrary" />
        <PermissionSelect label="Notifications" settingName="notifications" />
      </fieldset>
    </>
  );
}
