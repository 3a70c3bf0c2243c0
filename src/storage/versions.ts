import { eq } from 'drizzle-orm';

import { createVersionSchema, type VersionInput } from '@/domain/inputSchemas';
import { JournalError } from '@/domain/JournalError';
import { pickChangedFields } from '@/domain/pickChangedFields';
import { isSameRecording, serializeTrim } from '@/domain/recording';
import type { Version, Word } from '@/domain/types';
import type { ProfileSummary } from '@/domain/views';

import type { Session } from './database/Database';
import { buildHistoryEvent, type HistoryEventContent } from './history';
import { getNextUpdatedAt, getToday, type Journal } from './Journal';
import { createUpsertChange } from './outbox';
import { versionColumns } from './records';
import { versions } from './schema';
import { applyWordChanges, buildVersionRecords, requireWritableWord } from './wordChanges';

function findVersion(session: Session, versionId: string): Promise<Version | undefined> {
  return session.select(versionColumns).from(versions).where(eq(versions.id, versionId)).get();
}

export async function requireVersion(session: Session, versionId: string): Promise<Version> {
  const version = await findVersion(session, versionId);
  if (!version) throw new JournalError('notFound', `Version ${versionId} does not exist`);
  return version;
}

export async function insertVersion(
  journal: Journal,
  session: Session,
  { word, profile, versionId }: { word: Word; profile: ProfileSummary; versionId: string },
  input: VersionInput,
): Promise<void> {
  if (await findVersion(session, versionId)) return;
  const bounds = { today: getToday(journal), birthDate: profile.birthDate };
  const created = buildVersionRecords(journal, word, {
    ...createVersionSchema(bounds).parse(input),
    id: versionId,
    createdAt: journal.clock.getTime(),
    type: 'versionAdded',
  });
  await applyWordChanges(journal, session, profile.id, { created });
}

/** The form chooses `versionId` when it opens, so that saving twice stores one version. */
export function addVersion(
  journal: Journal,
  { wordId, versionId }: { wordId: string; versionId: string },
  input: VersionInput,
): Promise<void> {
  return journal.database.write(async (session) => {
    const { word, profile } = await requireWritableWord(session, wordId);
    await insertVersion(journal, session, { word, profile, versionId }, input);
  });
}

function describeVersionEdit(version: Version, editedVersion: Version): HistoryEventContent[] {
  const common = { versionId: version.id, at: editedVersion.updatedAt };
  const oldMediaId = version.audio?.mediaId ?? null;
  const newMediaId = editedVersion.audio?.mediaId ?? null;
  const valuePairs = [
    { field: 'childForm', oldValue: version.childForm, newValue: editedVersion.childForm },
    { field: 'heardOn', oldValue: version.heardOn, newValue: editedVersion.heardOn },
  ];
  const trimPair = {
    field: 'trim',
    oldValue: serializeTrim(version.audio),
    newValue: serializeTrim(editedVersion.audio),
  };
  const contents = (oldMediaId === newMediaId ? [...valuePairs, trimPair] : valuePairs)
    .filter(({ oldValue, newValue }) => oldValue !== newValue)
    .map((pair): HistoryEventContent => ({ ...common, ...pair, type: 'edited' }));
  if (oldMediaId !== newMediaId) {
    contents.push({
      ...common,
      type: 'recordingReplaced',
      newValue: editedVersion.childForm,
      oldMediaId,
      newMediaId,
    });
  }
  return contents;
}

export async function editVersion(
  journal: Journal,
  session: Session,
  versionId: string,
  input: Partial<VersionInput>,
): Promise<void> {
  const version = await requireVersion(session, versionId);
  if (version.deletedAt !== null) {
    throw new JournalError('notFound', `Version ${versionId} is deleted`);
  }
  const { word, profile } = await requireWritableWord(session, version.wordId);
  const values = createVersionSchema({
    today: getToday(journal),
    birthDate: profile.birthDate,
    storedHeardOn: version.heardOn,
  })
    .partial()
    .parse(input);
  if (values.audio && isSameRecording(values.audio, version.audio)) delete values.audio;
  const fields = pickChangedFields(version, values);
  if (Object.keys(fields).length === 0) return;

  const editedVersion = { ...version, ...fields, updatedAt: getNextUpdatedAt(journal, version) };
  const historyEvents = describeVersionEdit(version, editedVersion).map((content) =>
    buildHistoryEvent(journal, word, content),
  );
  await applyWordChanges(journal, session, profile.id, {
    created: { historyEvents },
    updated: { versions: [editedVersion] },
    edits: [createUpsertChange('version', editedVersion, word.id, fields)],
  });
}

/** Corrects, re-records or trims a version. Pass only the fields that the user changed. */
export function updateVersion(
  journal: Journal,
  versionId: string,
  input: Partial<VersionInput>,
): Promise<void> {
  return journal.database.write((session) => editVersion(journal, session, versionId, input));
}
