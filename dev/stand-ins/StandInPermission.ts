import type { PermissionStatus } from '@services/location';

/** A system permission. It starts as granted, and the user accepts its prompt. */
export class StandInPermission<Status extends string = PermissionStatus> {
  status: Status | PermissionStatus = 'granted';
  promptCount = 0;

  getStatus = async (): Promise<Status | PermissionStatus> => this.status;

  request = async (): Promise<Status | PermissionStatus> => {
    if (this.status === 'undetermined') {
      this.promptCount += 1;
      this.status = 'granted';
    }
    return this.status;
  };
}
