import type { PermissionStatus } from '@services/location';

/** A system permission. It starts as granted. */
export class StandInPermission<Status extends string = PermissionStatus> {
  status: Status | PermissionStatus = 'granted';
  /** The user's answer to the system prompt, which appears only while `status` is undetermined. */
  promptAnswer: Status | PermissionStatus = 'granted';
  promptCount = 0;

  getStatus = async (): Promise<Status | PermissionStatus> => this.status;

  request = async (): Promise<Status | PermissionStatus> => {
    if (this.status === 'undetermined') {
      this.promptCount += 1;
      this.status = this.promptAnswer;
    }
    return this.status;
  };
}
