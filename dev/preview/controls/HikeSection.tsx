import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { chooseFile } from '../chooseFile';
import type { PreviewContext } from '../previewContext';
import { ConditionCheckbox, ConditionSelect } from './ConditionFields';

export function HikeSection({ controls, services }: PreviewContext): ReactElement {
  const [outcome, setOutcome] = useState<{ errorMessage?: string }>({});
  // The hiker is not observable. It changes with each tick of the clock and with each action here.
  useStore(services.clock.state);
  const isMoving = services.hiker.activity.kind !== 'stand';

  async function runAction(action: () => unknown): Promise<void> {
    try {
      await action();
      setOutcome({});
    } catch (error) {
      setOutcome({ errorMessage: error instanceof Error ? error.message : String(error) });
    }
  }

  async function walkSelectedRoute(): Promise<void> {
    await controls.placeHikerOnSelectedRoute();
    controls.startMoving();
  }

  async function replayTrack(): Promise<void> {
    const file = await chooseFile();
    if (file) await controls.startReplay(await file.text());
  }

  return (
    <section>
      <h2>Hike</h2>
      <button className="primary" onClick={() => runAction(controls.loadSampleRoute)}>
        Load the sample route
      </button>
      <div className="buttons">
        <button onClick={() => runAction(walkSelectedRoute)}>Walk the selected route</button>
        <button onClick={() => runAction(replayTrack)}>Replay a GPX track</button>
      </div>
      <div className="buttons">
        <button aria-pressed={isMoving} onClick={() => runAction(controls.startMoving)}>
          Move on
        </button>
        <button aria-pressed={!isMoving} onClick={() => runAction(controls.stopMoving)}>
          Stand still
        </button>
      </div>
      {outcome.errorMessage && <p role="alert">{outcome.errorMessage}</p>}
      <ConditionSelect
        name="speedKmh"
        label="Walking speed"
        values={[1, 1.5, 2, 3, 4, 5, 6, -3]}
        formatValue={(speedKmh) => `${Math.abs(speedKmh)} km/h${speedKmh < 0 ? ' back' : ''}`}
      />
      <ConditionSelect
        name="accuracyM"
        label="GPS accuracy"
        values={[6, 20, 45, 120]}
        formatValue={(accuracyM) => `±${accuracyM} m`}
      />
      <ConditionCheckbox name="isOffRoute" label="Leave the route" />
      <ConditionCheckbox name="hasGpsSignal" label="Lose GPS" isInverted />
    </section>
  );
}
