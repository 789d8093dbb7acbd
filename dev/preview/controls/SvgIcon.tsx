import type { ReactElement } from 'react';

export function SvgIcon({ path, size }: { path: string; size: number }): ReactElement {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} fill="currentColor" aria-hidden>
      <path d={path} />
    </svg>
  );
}
