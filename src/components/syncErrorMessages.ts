import type { SyncErrorCode } from '@/sync/SyncError';

const NOT_CONNECTED_MESSAGE =
  'This phone isn’t connected to your backup. Open Sync in Settings to connect it.';

const SYNC_ERROR_MESSAGES: Partial<Record<SyncErrorCode, string>> = {
  no_server: 'This version of Lellow can’t sync or share. Everything else works on this phone.',
  offline: 'You’re offline. Connect to the internet, then try again.',
  not_subscribed: 'This needs Sync & Sharing. You’ll find it under Purchases in Settings.',
  subscription_lapsed:
    'Sync & Sharing has ended for this journal. Try again once its owner has renewed it.',
  not_connected: NOT_CONNECTED_MESSAGE,
  unauthorized: NOT_CONNECTED_MESSAGE,
  invalid_recovery_code:
    'That code doesn’t match a backup. Check each character. If you replaced your code, use the newest one.',
  rate_limited: 'That was a lot of tries in a short time. Wait 15 minutes, then try again.',
};

export function describeSyncError(code: SyncErrorCode): string {
  return (
    SYNC_ERROR_MESSAGES[code] ??
    'Lellow can’t reach its server right now. Nothing was lost, so try again in a moment.'
  );
}
