import { router } from 'expo-router';

/** Shows the Memories tab from any screen. `dismissTo` alone does not switch between tabs. */
export function openMemories(): void {
  if (router.canDismiss()) router.dismissTo('/memories');
  else router.navigate('/memories');
}
