import {useEffect, useState, type ReactElement} from 'react';
import {DEMO_PASSWORD, DEMO_USERS} from '../demo/logins';
import {MACHINE_CONDITIONS, type MachineCondition} from '../sensor/signals';
import type {DevControls} from '../standIns/controls';
import {MailList} from './MailList';

const SWITCHES = {
  isOnline: 'Network',
  isBluetoothOn: 'Bluetooth',
  isBluetoothAllowed: 'Bluetooth permission',
  isCameraAllowed: 'Camera permission',
  isSensorStalled: 'Sensor stalls half-way',
} as const;

function NumberInput(props: {
  label: string;
  value: number | null;
  onChange: (value: number) => void;
}) {
  return (
    <label>
      {props.label}
      <input
        type="number"
        step="any"
        defaultValue={props.value ?? ''}
        onChange={event => props.onChange(Number(event.target.value))}
      />
    </label>
  );
}

export function ControlPanel({
  controls,
}: {
  controls: DevControls;
}): ReactElement {
  const [state, setState] = useState(controls.getState());
  const [recordingIds, setRecordingIds] = useState<string[]>([]);
  const {signal} = state;

  useEffect(() => controls.watch(current => current, setState), [controls]);
  useEffect(() => {
    void fetch('/recordings').then(async response =>
      setRecordingIds(await response.json()),
    );
  }, []);

  async function selectSignal(name: string) {
    if (name === 'sine') {
      controls.setState({signal: {kind: 'sine', velocity: 7.5}});
    } else if (recordingIds.includes(name)) {
      controls.setState({
        signal: await (await fetch(`/recordings/${name}`)).json(),
      });
    } else {
      controls.setState({
        signal: {
          kind: 'machine',
          condition: name as MachineCondition,
          severity: 1,
          rpm: 1480,
        },
      });
    }
  }

  return (
    <>
      <h2>Logins</h2>
      <p>
        {DEMO_USERS.map(user => user.email).join(', ')}. Password:{' '}
        <code>{DEMO_PASSWORD}</code>
      </p>
      <h2>Sensor</h2>
      <label>
        Signal
        <select
          defaultValue={
            signal.kind === 'machine' ? signal.condition : signal.kind
          }
          onChange={event => selectSignal(event.target.value)}>
          <option value="sine">24.67 Hz sine</option>
          {[...MACHINE_CONDITIONS, ...recordingIds].map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      {signal.kind === 'sine' && (
        <NumberInput
          label="mm/s RMS"
          value={signal.velocity}
          onChange={velocity =>
            controls.setState({signal: {...signal, velocity}})
          }
        />
      )}
      {signal.kind === 'machine' && (
        <div key={signal.condition}>
          <NumberInput
            label="Severity"
            value={signal.severity}
            onChange={severity =>
              controls.setState({signal: {...signal, severity}})
            }
          />
          <NumberInput
            label="RPM"
            value={signal.rpm}
            onChange={rpm => controls.setState({signal: {...signal, rpm}})}
          />
        </div>
      )}
      {signal.kind === 'recording' && (
        <p>{`Capture at ${signal.sampleRate / 2560} kHz with ${signal.samples.length / 2.56} lines.`}</p>
      )}
      <NumberInput
        label="Thermometer, °C"
        value={state.temperatureCelsius}
        onChange={temperatureCelsius => controls.setState({temperatureCelsius})}
      />
      <h2>Phone</h2>
      {Object.entries(SWITCHES).map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={state[name as keyof typeof SWITCHES]}
            onChange={event =>
              controls.setState({[name]: event.target.checked})
            }
          />
        </label>
      ))}
      <h2>Mail</h2>
      <MailList />
    </>
  );
}
