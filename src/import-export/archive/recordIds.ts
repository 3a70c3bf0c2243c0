import { z } from 'zod';

import { encodeHexadecimal } from '@/domain/encodeHexadecimal';
import { selectParentIds } from '@/storage/archiveRecords';
import type { Session } from '@/storage/database/Database';
import type { Journal } from '@/storage/Journal';
import { findProfile } from '@/storage/profileQueries';

import { readStoredValue } from '@/storage/readStoredValue';
import type { Manifest } from './manifest';

// An id that cannot be reused is shifted: an offset is added to its last twelve digits. The new id
// is therefore the same in every import, which is what keeps a second import from adding it again.
const SHIFTED_DIGIT_COUNT = 12;
const OFFSET_MODULUS = 16 ** SHIFTED_DIGIT_COUNT;
// Changing it would make archives that were imported before add their records again.
const OFFSET_STEP = 0x9e37_79b9_7f4b;
const DEVICE_OFFSET_KEY = 'archive.deviceIdOffset';

const addOffsets = (first: number, second: number): number => (first + second) % OFFSET_MODULUS;

export function shiftId(id: string, offset: number): string {
  if (offset === 0) return id;
  const digits = addOffsets(parseInt(id.slice(-SHIFTED_DIGIT_COUNT), 16), offset).toString(16);
  return id.slice(0, -SHIFTED_DIGIT_COUNT) + digits.padStart(SHIFTED_DIGIT_COUNT, '0');
}

/** Random, so that two members who each keep a copy of one profile never share its id. */
async function getDeviceOffset({ keyValueStore, cryptography }: Journal): Promise<number> {
  const storedOffset = await readStoredValue(keyValueStore, DEVICE_OFFSET_KEY, z.int());
  if (storedOffset !== null) return storedOffset;
  const bytes = cryptography.getRandomBytes(SHIFTED_DIGIT_COUNT / 2);
  const offset = parseInt(encodeHexadecimal(bytes), 16);
  await keyValueStore.setItem(DEVICE_OFFSET_KEY, JSON.stringify(offset));
  return offset;
}

export interface IdRequest {
  archiveId: string;
  parentId: string;
  /** The parent's offset, where the search starts. */
  offset: number;
}

export interface ResolvedId {
  id: string;
  offset: number;
  isStored: boolean;
}

/** Shifts each id until it is unused or names the record's own earlier import. */
export async function resolveIds(
  session: Session,
  requests: IdRequest[],
): Promise<Map<string, ResolvedId>> {
  const resolvedIds = new Map<string, ResolvedId>();
  let pendingRequests = requests;
  while (pendingRequests.length > 0) {
    const candidates = pendingRequests.map((request) => ({
      request,
      id: shiftId(request.archiveId, request.offset),
    }));
    const candidateIds = candidates.map(({ id }) => id);
    const parentIds = await selectParentIds(session, candidateIds);
    pendingRequests = [];
    for (const { request, id } of candidates) {
      const { archiveId, parentId, offset } = request;
      const isStored = parentIds.has(id);
      if (isStored && parentIds.get(id) !== parentId) {
        pendingRequests.push({ ...request, offset: addOffsets(offset, OFFSET_STEP) });
      } else {
        resolvedIds.set(archiveId, { id, offset, isStored });
      }
    }
  }
  return resolvedIds;
}

/** Returns the offset of the profile that receives the archive. Its records and media share it. */
export async function resolveProfileOffset(
  journal: Journal,
  session: Session,
  { profile, exporterRole }: Manifest,
): Promise<number> {
  const storedProfile = await findProfile(session, profile.id);
  if (storedProfile && !storedProfile.isReadOnly) return 0;

  // A copy of a joined profile is this user's own, so it must not keep the owner's ids.
  const isJoined = storedProfile !== null || exporterRole === 'editor';
  let offset = isJoined ? await getDeviceOffset(journal) : 0;
  for (;;) {
    const id = shiftId(profile.id, offset);
    const isDeleted = (await selectParentIds(session, [id])).has(id);
    if (!isDeleted && !(await findProfile(session, id))?.isReadOnly) return offset;
    offset = addOffsets(offset, OFFSET_STEP);
  }
}
