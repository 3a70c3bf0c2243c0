import type { SyncServices } from '@/services/Services';

import type { Freshness } from './SyncContext';
import type { SyncState } from './syncState';

export interface LiveUpdates {
  /** Keeps one socket open for each token of `state` that syncs. Null closes all. */
  update(state: SyncState | null): void;
}

/** Events mark profiles as stale in `freshness`; the callbacks then start a run. */
export function createLiveUpdates(
  services: SyncServices,
  freshness: Freshness,
  callbacks: { onStale(): void; onConnect(): void },
): LiveUpdates {
  const closeFunctionsByToken = new Map<string, () => void>();
  let latestState: SyncState | null = null;

  function markTokenStale(token: string): void {
    if (token === latestState?.owner?.token) freshness.isProfileListCurrent = false;
    for (const session of latestState?.sessions ?? []) {
      if (session.token === token) freshness.pulledProfileIds.delete(session.profile.profileId);
    }
  }

  function openSocket(url: string, token: string): () => void {
    return services.openSocket(url, token, {
      onConnect() {
        markTokenStale(token);
        callbacks.onConnect();
      },
      onRefused() {
        markTokenStale(token);
        callbacks.onStale();
      },
      onProfileChanged(changedId) {
        const isKnown = latestState?.profiles.some(({ profileId }) => profileId === changedId);
        if (!isKnown) freshness.isProfileListCurrent = false;
        freshness.pulledProfileIds.delete(changedId);
        callbacks.onStale();
      },
    });
  }

  return {
    update(state) {
      latestState = state;
      const tokens = new Set(state?.sessions.map(({ token }) => token));
      if (state?.owner && state.account?.state === 'connected') tokens.add(state.owner.token);
      for (const [token, closeSocket] of closeFunctionsByToken) {
        if (tokens.has(token)) continue;
        closeSocket();
        closeFunctionsByToken.delete(token);
      }
      for (const token of tokens) {
        if (services.serverUrl === null || closeFunctionsByToken.has(token)) continue;
        closeFunctionsByToken.set(token, openSocket(services.serverUrl, token));
      }
    },
  };
}
