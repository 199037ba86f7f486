import type { ReactNode } from 'react';

import { devControls, STARTUP_FAULTS, type StartupFault } from '../devControls';
import { useDeviceState } from '../deviceState';
import { previewServices } from '../previewServices';
import { AccessCheckbox } from './AccessCheckbox';
import { createSampleRecord } from '../scenarios/sampleData';
import { SCENARIOS, type ScenarioName } from '../scenarios/scenarios';

const WATCH_WORKOUTS = [
  { label: '40-minute walk', activityType: 'walking', durationMin: 40, bpm: 105 },
  { label: '25-minute run', activityType: 'running', durationMin: 25, bpm: 155 },
];

function finishWatchWorkout({
  activityType,
  durationMin,
  bpm,
}: (typeof WATCH_WORKOUTS)[number]): Promise<void> {
  const endTime = previewServices.clock.getCurrentTime().toISOString();
  return devControls.addHealthRecords([
    createSampleRecord({ activityType, endTime, durationMin, bpm }),
  ]);
}

async function restartWithFault(fault: StartupFault): Promise<void> {
  await devControls.injectStartupFault(fault);
  location.reload();
}

export function ControlPanel(): ReactNode {
  const { fontScale, isSharingAvailable, isKeychainLocked } = useDeviceState();
  return (
    <aside className="system-card control-panel">
      <h2>Preview controls</h2>
      <fieldset>
        <legend>Replace all data</legend>
        <button onClick={devControls.resetApp}>fresh install</button>
        {Object.keys(SCENARIOS).map((name) => (
          <button key={name} onClick={() => devControls.loadScenario(name as ScenarioName)}>
            {name}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Finish a watch workout</legend>
        {WATCH_WORKOUTS.map((workout) => (
          <button key={workout.label} onClick={() => finishWatchWorkout(workout)}>
            {workout.label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <AccessCheckbox setting="healthAccess" />
        <AccessCheckbox setting="notificationAccess" />
        <label>
          <input
            type="checkbox"
            checked={isSharingAvailable}
            onChange={() => devControls.setSharingAvailable(!isSharingAvailable)}
          />
          Sharing available
        </label>
        <label>
          Text {Math.round(fontScale * 100)}%
          <input
            type="range"
            min={1}
            max={2}
            step={0.1}
            value={fontScale}
            onChange={(event) => devControls.setFontScale(event.target.valueAsNumber)}
          />
        </label>
        <label>
          Clock
          <input
            type="datetime-local"
            onChange={({ target }) => target.value && devControls.setCurrentTime(target.value)}
          />
        </label>
        <button onClick={() => devControls.setCurrentTime(new Date().toISOString())}>
          Use the real time
        </button>
        <button onClick={devControls.enterForeground}>Enter foreground</button>
      </fieldset>
      <fieldset>
        <legend>Faults</legend>
        <button onClick={devControls.failNextWrite}>fail next write</button>
        {Object.keys(STARTUP_FAULTS).map((fault) => (
          <button key={fault} onClick={() => restartWithFault(fault as StartupFault)}>
            {fault}
          </button>
        ))}
        {isKeychainLocked && <button onClick={devControls.unlockKeychain}>unlock keychain</button>}
      </fieldset>
    </aside>
  );
}
