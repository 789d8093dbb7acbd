import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PreviewContext } from '../previewContext';
import { ConditionSelect } from './ConditionFields';

export function TimeSection({ controls, services }: PreviewContext): ReactElement {
  const localTime = useStore(services.clock.state, ({ nowMs }) =>
    format(nowMs, "yyyy-MM-dd'T'HH:mm"),
  );
  return (
    <section>
      <h2>Time</h2>
      <label>
        Clock
        <input
          type="datetime-local"
          value={localTime}
          onChange={({ target }) => target.value && controls.setClock(target.value)}
        />
      </label>
      <ConditionSelect
        name="timeMultiplier"
        label="Time runs"
        values={[0, 1, 10, 30, 60, 300]}
        formatValue={(multiplier) => (multiplier === 0 ? 'Paused' : `${multiplier}×`)}
      />
      <div className="buttons">
        <button onClick={() => controls.advance(600)}>Skip 10 min</button>
        <button onClick={() => controls.advance(3600)}>Skip 1 h</button>
      </div>
    </section>
  );
}
