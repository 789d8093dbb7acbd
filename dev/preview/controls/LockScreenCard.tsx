import type { ReactElement } from 'react';

import { colors } from '@core/tokens';
import type { LockScreenFigure } from '@services/lockScreen';
import { Icon } from '@ui/Icon';

import type { LockScreenContent } from '../PreviewLockScreen';

function Figure({ figure, size }: { figure: LockScreenFigure; size: number }): ReactElement {
  return (
    <span>
      <strong style={{ fontSize: size }}>{figure.value}</strong> {figure.label}
    </span>
  );
}

interface LockScreenCardProps {
  content: LockScreenContent;
  nowMs: number;
}

/** An approximation of the Live Activity, drawn from the same data. */
export function LockScreenCard({ content, nowMs }: LockScreenCardProps): ReactElement {
  const { sunset, warning, progress, staleAtMs } = content.details;
  const notice = nowMs > staleAtMs ? 'Out of date' : warning;
  return (
    <div className="lock-card" role="status" aria-label="Hike on the lock screen">
      <div className="row">
        <Figure figure={content.time} size={44} />
        <strong>
          <Icon name="weather-sunset-down" size={24} color={colors.accent} /> {sunset}
        </strong>
      </div>
      {notice !== null && <strong className="accent">{notice}</strong>}
      {progress !== null && (
        <div className="progress">
          <div style={{ width: `${progress * 100}%` }} />
        </div>
      )}
      <div className="row">
        <Figure figure={content.distance} size={28} />
        <Figure figure={content.elevation} size={28} />
      </div>
    </div>
  );
}
