import { useId, useState, type ReactElement } from 'react';
import type { SystemPermissionStatus } from '../../src/device/permissions';
import type { PermissionId } from '../../src/models/permission';
import type { PhoneState } from '../../test/fakes/phoneState';
import { usePhoneState, useSimulator } from '../useSimulator';

type BooleanField = {
  [Field in keyof PhoneState]: PhoneState[Field] extends boolean ? Field : never;
}[keyof PhoneState];

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface PhoneSwitchProps {
  label: string;
  field: BooleanField;
  onChanged?: () => void;
}

export function PhoneSwitch({ label, field, onChanged }: PhoneSwitchProps): ReactElement {
  const [phone, setPhone] = usePhoneState();

  function handleChange(isOn: boolean): void {
    setPhone({ [field]: isOn });
    onChanged?.();
  }

  return <Switch label={label} isOn={phone[field]} onChange={handleChange} />;
}

interface PermissionSwitchProps {
  label: string;
  id: PermissionId;
  /** The permission's status with the switch on, and with it off. */
  statuses?: [SystemPermissionStatus, SystemPermissionStatus];
}

export function PermissionSwitch({
  label,
  id,
  statuses = ['granted', 'blocked'],
}: PermissionSwitchProps): ReactElement {
  const { phone } = useSimulator();
  const [{ permissions }] = usePhoneState();
  const [onStatus, offStatus] = statuses;
  return (
    <Switch
      label={label}
      isOn={permissions[id] !== offStatus}
      onChange={isOn => phone.setPermission(id, isOn ? onStatus : offStatus)}
    />
  );
}

interface PhoneSliderProps {
  label: string;
  field: 'batteryPercent' | 'mediaVolumePercent';
}

export function PhoneSlider({ label, field }: PhoneSliderProps): ReactElement {
  const [phone, setPhone] = usePhoneState();
  return (
    <div className="field">
      {label} {phone[field]}%
      <input
        type="range"
        aria-label={label}
        value={phone[field]}
        onChange={event => setPhone({ [field]: event.target.valueAsNumber })}
      />
    </div>
  );
}

interface MediaSwitchProps {
  label: string;
  /** Resolves with a stop function. */
  startDevice: () => Promise<() => void>;
}

/** Turns on one of the computer's own devices, which the browser may refuse. */
export function MediaSwitch({ label, startDevice }: MediaSwitchProps): ReactElement {
  const [device, setDevice] = useState<Promise<(() => void) | void> | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleError(error: Error): void {
    setDevice(null);
    setErrorMessage(`The browser could not open it: ${error.message}`);
  }

  function handleChange(isOn: boolean): void {
    device?.then(stopDevice => stopDevice?.());
    setErrorMessage(null);
    setDevice(isOn ? startDevice().catch(handleError) : null);
  }

  return (
    <>
      <Switch label={label} isOn={device !== null} onChange={handleChange} />
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  options: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
