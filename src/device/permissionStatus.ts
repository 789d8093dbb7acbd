import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@services/location';

/**
 * `undetermined` means that a request would show the system's prompt. The response's own `status`
 * does not say that: Android reports `denied` for notifications before the first prompt, and for
 * any permission after one refusal, although it prompts once more.
 */
export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
