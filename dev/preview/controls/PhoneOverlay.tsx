import './phoneOverlay.css';

import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Icon } from '@ui/Icon';

import { conditionsStore } from '../conditions';
import { PHONES } from '../phones';
import type { PreviewContext } from '../previewContext';
import { LockScreenCard } from './LockScreenCard';

/** The status bar, the home indicator and the lock screen. */
export function PhoneOverlay({ services }: Pick<PreviewContext, 'services'>): ReactElement {
  const { phoneSize, isLocked, isOnline, is24HourClock } = useStore(conditionsStore);
  const { nowMs } = useStore(services.clock.state);
  const { content } = useStore(services.lockScreen.state);
  const { outputs } = useStore(services.outputs.state);
  const notification = outputs.findLast((output) => output.kind === 'notification');
  const time = format(nowMs, is24HourClock ? 'HH:mm' : 'h:mm');

  return (
    <div className="phone-overlay">
      {isLocked && (
        <div className="lock-screen">
          <header>
            {format(nowMs, 'EEEE d MMMM')}
            <time>{time}</time>
          </header>
          {notification && (
            <div className="lock-card">
              <strong>{notification.title}</strong>
              {notification.body}
            </div>
          )}
          {content && <LockScreenCard content={content} nowMs={nowMs} />}
        </div>
      )}
      <div className="status-bar" aria-hidden>
        <span>{!isLocked && time}</span>
        <span>
          <Icon name={isOnline ? 'signal-cellular-3' : 'airplane'} size={18} />
          <Icon name="battery-80" size={18} />
        </span>
      </div>
      {PHONES[phoneSize].hasIsland && <div className="island" />}
      <div className="home-indicator" />
    </div>
  );
}
