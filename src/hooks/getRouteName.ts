import type { useNavigationContainerRef } from 'expo-router';

export type Navigation = ReturnType<typeof useNavigationContainerRef>;

/** Returns the name of the focused route. The router declares no type for its route list. */
export function getRouteName(navigation: Navigation): string | undefined {
  return (navigation.getCurrentRoute() as { name: string } | undefined)?.name;
}
