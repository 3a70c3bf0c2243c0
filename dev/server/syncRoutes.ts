import { FREE_WORD_COUNT } from '@/domain/limits';
import {
  addProfileIfMissing,
  authenticate,
  authorizeProfile,
  getAuthorId,
  HttpError,
  requireSubscription,
  writeOwnerRecord,
  writeRecord,
  type MemoryState,
  type Profile,
  type RouteHandler,
  type RouteRequest,
  type Schemas,
  type Session,
} from './memoryState';
import { mergeChange } from './mergeChange';

const PAGE_SIZE = 2000;

function listAccountProfiles(state: MemoryState, { account }: Profile | Session): Profile[] {
  return [...state.profiles.values()].filter((profile) => profile.account === account);
}

function getRemainingWordCount(state: MemoryState, caller: Session): number | null {
  if (!caller.membership || caller.account.subscription.unlimitedWords) return null;
  const words = listAccountProfiles(state, caller)
    .flatMap(({ entries }) => [...entries.values()])
    .filter(({ data }) => data.entity === 'word' && data.deletedAt === null);
  return Math.max(0, FREE_WORD_COUNT - words.length);
}

function parseCursor(profile: Profile, cursor: string | null | undefined): number {
  const [epoch, revision] = (cursor || `${profile.epoch}.0`).split('.');
  if (epoch !== profile.epoch || Number(revision) > profile.revision)
    throw new HttpError(409, 'cursor_invalid');
  return Number(revision);
}

function authorizeQuery(state: MemoryState, { token, query }: RouteRequest): Profile {
  return authorizeProfile(state, authenticate(state, token), query.get('profileId') ?? '');
}

function getMedia(state: MemoryState, routeRequest: RouteRequest): Response {
  const file = authorizeQuery(state, routeRequest).files.get(routeRequest.parameter);
  if (!file) throw new HttpError(404, 'media_not_found');
  const headers = {
    'content-length': String(file.content.length),
    'x-content-sha256': file.sha256,
  };
  return new Response(routeRequest.request.method === 'GET' ? file.content : null, { headers });
}

export const syncRoutes = {
  async 'POST /sync/push'(state, { token, request }): Promise<Schemas['PushResponse']> {
    const caller = authenticate(state, token);
    const push: Schemas['PushRequest'] = await request.json();
    const { account, membership } = caller;
    if (!membership && (state.profiles.get(push.profileId)?.account ?? account) !== account) {
      throw new HttpError(409, 'profile_conflict');
    }
    if (!membership && !push.cursor && push.changes.some(({ entity }) => entity === 'profile')) {
      requireSubscription(state, account);
      addProfileIfMissing(state, account, push.profileId);
    }
    const profile = authorizeProfile(state, caller, push.profileId);
    if (push.mode !== 'restore') parseCursor(profile, push.cursor);

    const initialRevision = profile.revision;
    const authorId = getAuthorId(caller);
    if (initialRevision === 0) writeOwnerRecord(profile, '');
    const member = profile.entries.get(authorId)?.data as Schemas['MemberRecord'];
    const authorName = push.displayName || member.displayName;
    if (authorName !== member.displayName)
      writeRecord(profile, Object.assign(member, { displayName: authorName }));

    const results = push.changes.map((change) => {
      const canAddWord = getRemainingWordCount(state, caller) !== 0;
      const writer = {
        authorId,
        authorName,
        canAddWord,
        isOwner: !membership,
        now: state.getTime(),
      };
      const result =
        profile.resultByChangeId.get(change.id) ?? mergeChange(profile, change, writer);
      if (result.status !== 'rejected') profile.resultByChangeId.set(change.id, result);
      return result;
    });
    if (profile.revision > initialRevision) state.emitProfileChanged(profile);
    return { results };
  },

  'GET /sync/pull'(state, routeRequest): Schemas['PullResponse'] {
    const { query, token } = routeRequest;
    const profile = authorizeQuery(state, routeRequest);
    const since = parseCursor(profile, query.get('since'));
    const entries = [...profile.entries.values()]
      .filter(({ revision }) => revision > since)
      .sort((first, second) => first.revision - second.revision);
    const page = entries.slice(0, Number(query.get('limit') ?? PAGE_SIZE));
    return {
      records: page.map(({ data }) => data),
      cursor: `${profile.epoch}.${page.at(-1)?.revision ?? since}`,
      hasMore: page.length < entries.length,
      remainingWordCount: getRemainingWordCount(state, authenticate(state, token)),
    };
  },

  async 'PUT /media/{id}'(state, routeRequest): Promise<Schemas['StoredMedia']> {
    const { request, parameter: id } = routeRequest;
    const profile = authorizeQuery(state, routeRequest);
    const content = new Uint8Array(await request.arrayBuffer());
    const sha256 = await state.cryptography.calculateSha256(content);
    if (sha256 !== request.headers.get('x-content-sha256'))
      throw new HttpError(400, 'checksum_mismatch');

    const storedSha256 = profile.files.get(id)?.sha256;
    if (storedSha256 && storedSha256 !== sha256) throw new HttpError(409, 'media_conflict');
    if (!storedSha256) {
      const storedBytes = listAccountProfiles(state, profile)
        .flatMap(({ files }) => [...files.values()])
        .reduce((sum, file) => sum + file.content.length, 0);
      if (storedBytes + content.length > state.quotaBytes) throw new HttpError(413, 'storage_full');
      profile.files.set(id, { content, sha256 });
      writeRecord(profile, { entity: 'media', id });
      state.emitProfileChanged(profile);
    }
    return { size: content.length, sha256 };
  },

  'GET /media/{id}': getMedia,
  'HEAD /media/{id}': getMedia,
} satisfies Record<string, RouteHandler>;
