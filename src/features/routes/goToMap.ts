import { router } from 'expo-router';

/** Closes the screens above the tabs, then switches to the Map tab. */
export function goToMap(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}
