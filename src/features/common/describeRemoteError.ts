import { RequestRejectedError } from '@services/remoteApi';
import type { IconName } from '@ui/Icon';

export interface RemoteErrorDescription {
  icon: IconName;
  text: string;
}

/** Returns the server's message for a rejected request, and `outageText` for any other error. */
export function describeRemoteError(error: unknown, outageText: string): RemoteErrorDescription {
  return error instanceof RequestRejectedError
    ? { icon: 'alert-outline', text: error.message }
    : { icon: 'cloud-off-outline', text: outageText };
}
