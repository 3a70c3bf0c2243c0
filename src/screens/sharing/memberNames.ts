import type { MemberSummary } from '@/domain/syncTypes';

export function getMemberName({ displayName, status }: MemberSummary): string {
  return displayName || (status === 'invited' ? 'Invite' : 'A family member');
}

export function listOtherMemberNames(members: MemberSummary[]): string[] {
  return members
    .filter(({ isSelf, status }) => !isSelf && status === 'accepted')
    .map(getMemberName);
}
