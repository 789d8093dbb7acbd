import { router } from 'expo-router';

/** Closes the current screen. One that a link opened has no previous screen, so the map opens. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
