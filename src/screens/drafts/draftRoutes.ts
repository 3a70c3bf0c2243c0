import type { Href } from 'expo-router';

import type { Draft } from '@/domain/types';

export function getNewWordRoute({ id, profileId }: Draft): Href {
  return `/profiles/${profileId}/words/new?draftId=${id}`;
}

export function getChooseWordRoute({ id, profileId }: Draft): Href {
  return `/profiles/${profileId}/choose-word?draftId=${id}`;
}
