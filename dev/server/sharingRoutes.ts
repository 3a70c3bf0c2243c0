import { DAY_MS } from '@/domain/calendarDate';
import type { operations } from '@/sync/apiSchema';

import {
  addSession,
  authenticate,
  authenticateOwner,
  authorizeProfile,
  createJsonResponse,
  HttpError,
  requireSubscription,
  writeOwnerRecord,
  writeRecord,
  type Invite,
  type MemoryState,
  type RouteHandler,
  type Schemas,
} from './memoryState';

type InviteRequest<Name extends 'createInvite' | 'acceptInvite'> =
  operations[Name]['requestBody']['content']['application/json'];

function updateMember(
  state: MemoryState,
  { profile, member }: Invite,
  values: Partial<Schemas['MemberRecord']>,
): void {
  writeRecord(profile, Object.assign(member, values));
  state.emitProfileChanged(profile);
}

export const sharingRoutes = {
  async 'POST /invites'(state, { token, request }) {
    const caller = authenticateOwner(state, token);
    const body: InviteRequest<'createInvite'> = await request.json();
    const profile = authorizeProfile(state, caller, body.profileId);
    const invite: Invite = state.inviteByCode.get(body.code) ?? {
      profile,
      member: {
        entity: 'member',
        id: state.cryptography.createId(),
        displayName: body.inviteeName ?? '',
        role: 'editor',
        status: 'invited',
        inviteExpiresAt: state.getTime() + 7 * DAY_MS,
      },
    };
    const { id, status, inviteExpiresAt } = invite.member;
    if (status !== 'invited') throw new HttpError(409, 'invite_used');
    state.inviteByCode.set(body.code, invite);
    writeOwnerRecord(profile, body.ownerName);
    updateMember(state, invite, {});
    return createJsonResponse({ memberId: id, expiresAt: inviteExpiresAt }, 201);
  },

  'GET /invites/{code}'(_state, { parameter }) {
    const page = `<a href="lellow://join/${encodeURIComponent(parameter)}">Open in Lellow</a>`;
    return new Response(page, { headers: { 'content-type': 'text/html' } });
  },

  async 'POST /invites/{code}/accept'(
    state,
    { request, parameter },
  ): Promise<Schemas['MemberSession']> {
    const { displayName, clientSecret }: InviteRequest<'acceptInvite'> = await request.json();
    const invite = state.inviteByCode.get(parameter);
    const isCancelled = invite?.member.status === 'removed' && !invite.clientSecret;
    if (
      !invite ||
      isCancelled ||
      invite.profile.isDeleted ||
      !state.accounts.has(invite.profile.account)
    ) {
      throw new HttpError(404, 'invite_not_found');
    }
    const { profile, member } = invite;
    if (member.status !== 'accepted' || invite.clientSecret !== clientSecret) {
      if (member.inviteExpiresAt === null) throw new HttpError(409, 'invite_used');
      if (state.getTime() >= member.inviteExpiresAt) throw new HttpError(410, 'invite_expired');
      requireSubscription(state, profile.account);
      invite.clientSecret = clientSecret;
      updateMember(state, invite, { displayName, status: 'accepted', inviteExpiresAt: null });
    }
    const { token } = addSession(state, {
      account: profile.account,
      deviceName: '',
      membership: invite,
    });
    return { token, profileId: profile.id, memberId: member.id };
  },

  'DELETE /members/{id}'(state, { token, parameter }) {
    const { account, membership } = authenticate(state, token);
    if (membership && membership.member.id !== parameter) throw new HttpError(403, 'forbidden');
    const invite = [...state.inviteByCode.values()].find(({ member }) => member.id === parameter);
    if (!invite) throw new HttpError(404, 'not_found');
    if (invite.profile.account !== account) throw new HttpError(403, 'forbidden');
    updateMember(state, invite, { status: 'removed', inviteExpiresAt: null });
  },
} satisfies Record<string, RouteHandler>;
