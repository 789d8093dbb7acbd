import type { SystemService } from '@services/system';
import type { Permissions } from '@state/permissionsStore';

/** A hike cannot start with one of these. */
export type LocationIssue = 'locationDenied' | 'locationApproximate' | 'locationDisabled';

/** The hiker may start in spite of one of these. */
export type OptionalIssue = 'notifications' | 'backgroundLocation';

export type PermissionIssue = LocationIssue | OptionalIssue;

const OPTIONAL_ISSUES: OptionalIssue[] = ['notifications', 'backgroundLocation'];

export function isOptionalIssue(issue: PermissionIssue): issue is OptionalIssue {
  return OPTIONAL_ISSUES.some((optionalIssue) => optionalIssue === issue);
}

export function findLocationIssue({ locationAccess }: Permissions): LocationIssue | null {
  switch (locationAccess) {
    // `null` means that the system has not answered, which is no reason to stop a hiker.
    case null:
    case 'granted':
      return null;
    case 'approximate':
      return 'locationApproximate';
    case 'disabled':
      return 'locationDisabled';
    case 'undetermined':
    case 'denied':
      return 'locationDenied';
  }
}

/** Returns the next issue to show at Start, or `null` when the hike can begin. */
export function findStartIssue(
  permissions: Permissions,
  skippedIssues: PermissionIssue[],
): PermissionIssue | null {
  const optionalIssue = OPTIONAL_ISSUES.find(
    (issue) => permissions[issue] !== 'granted' && !skippedIssues.includes(issue),
  );
  return findLocationIssue(permissions) ?? optionalIssue ?? null;
}

interface IssueText {
  title: string;
  reason: string;
  /** What to change, in the words of each system's settings. */
  steps: Record<SystemService['platform'], string>;
}

export const ISSUE_TEXTS: Record<PermissionIssue, IssueText> = {
  locationDenied: {
    title: 'Location is off',
    reason: 'Duskline needs your position to follow the trail and work out when you arrive.',
    steps: {
      ios: 'Under Location, choose “While Using the App”.',
      android: 'Under Permissions, allow Location.',
    },
  },
  locationApproximate: {
    title: 'Precise location is off',
    reason: 'An approximate position is too rough to follow a trail or measure your pace.',
    steps: {
      ios: 'Under Location, switch on “Precise Location”.',
      android: 'Under Permissions, open Location and switch on “Use precise location”.',
    },
  },
  locationDisabled: {
    title: 'Location services are off',
    reason: 'Location is switched off for the whole phone, so Duskline cannot find you.',
    steps: {
      ios: 'Under Privacy & Security, switch on “Location Services”.',
      android: 'Switch on “Use location”.',
    },
  },
  notifications: {
    title: 'Notifications are off',
    reason:
      'Without them, Duskline cannot warn you of sunset or a wrong turn while the phone is in your pocket.',
    steps: {
      ios: 'Under Notifications, switch on “Allow Notifications”.',
      android: 'Switch on Notifications. The lock screen needs them too.',
    },
  },
  backgroundLocation: {
    title: 'Background location is off',
    reason:
      'Duskline needs it to keep recording your position if your phone closes the app in your pocket.',
    steps: {
      ios: 'For Location, choose “Always”.',
      android: 'For Location, choose “Allow all the time”.',
    },
  },
};

export const LOCK_SCREEN_HINTS: Record<SystemService['platform'], string> = {
  ios: 'Allow Live Activities to see your hike on the lock screen.',
  android: 'Allow notifications to see your hike on the lock screen.',
};
