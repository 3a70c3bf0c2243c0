import { listMediaReferences } from '@/domain/media';
import type { Recording, Version, Word } from '@/domain/types';
import { deleteVersion, deleteWord, restoreVersion, restoreWord } from '@/storage/deletion';
import type { Journal } from '@/storage/Journal';
import { updateProfile } from '@/storage/profiles';
import { purgeDeletedItem } from '@/storage/purge';
import { updateVersion } from '@/storage/versions';
import { updateWord } from '@/storage/words';

import { addTestVersion, addTestWord } from '../../support/journal';
import { addPhoto, addRecording, hashFile, type JournalContent } from '../family';
import { getLabel, type TestOracle } from './TestOracle';
import type { Random } from './random';

export interface ActionContext {
  journal: Journal;
  profileId: string;
  isOwner: boolean;
  content: JournalContent;
  random: Random;
  oracle: TestOracle;
  /** Returns a text that the seed has not used yet. */
  createText(prefix: string): string;
}

const HEARD_ON = '2026-01-01';
const isLive = ({ deletedAt }: Word | Version): boolean => deletedAt === null;

async function createRecording({ journal, oracle }: ActionContext): Promise<Recording> {
  const audio = await addRecording(journal);
  const { mediaId } = audio;
  oracle.hashByMediaId.set(mediaId, await hashFile(journal, { mediaId, kind: 'audio' }));
  return audio;
}

async function createPhoto({ journal, oracle }: ActionContext): Promise<string> {
  const mediaId = await addPhoto(journal);
  oracle.hashByMediaId.set(mediaId, await hashFile(journal, { mediaId, kind: 'photo' }));
  return mediaId;
}

async function createVersionInput(context: ActionContext) {
  const audio = context.random.hasChance(40) ? await createRecording(context) : null;
  return { childForm: context.createText('v'), heardOn: HEARD_ON, audio };
}

export async function addWord(context: ActionContext): Promise<void> {
  const input = { ...(await createVersionInput(context)), correctWord: context.createText('w') };
  await addTestWord(context.journal, context.profileId, input);
  context.oracle.addContent(input.correctWord, [input.childForm, input.audio?.mediaId]);
}

async function addVersion(context: ActionContext, word: Word): Promise<void> {
  const input = await createVersionInput(context);
  await addTestVersion(context.journal, word.id, input);
  context.oracle.addContent(getLabel(word), [input.childForm, input.audio?.mediaId]);
}

async function replaceRecording(context: ActionContext, word: Word, version: Version) {
  const audio = await createRecording(context);
  await updateVersion(context.journal, version.id, { audio });
  context.oracle.addContent(getLabel(word), [audio.mediaId]);
}

async function deleteRecord({ journal, oracle, content }: ActionContext, record: Word | Version) {
  await ('correctWord' in record ? deleteWord : deleteVersion)(journal, record.id);
  oracle.addDeletion(content, record);
}

async function purgeRecord({ journal, oracle, content }: ActionContext, record: Word | Version) {
  await purgeDeletedItem(journal, {
    entity: 'correctWord' in record ? 'word' : 'version',
    id: record.id,
  });
  for (const reference of listMediaReferences(content)) {
    if ((await hashFile(journal, reference)) === null) oracle.purgedMediaIds.add(reference.mediaId);
  }
}

type WeightedAction = [name: string, weight: number, run: () => Promise<unknown>];

function listWordActions(context: ActionContext, word: Word, version: Version): WeightedAction[] {
  const { journal, random, createText } = context;
  const editLabeledText = (record: Word | Version): string =>
    `${getLabel(record)} ${createText('e')}`;
  const trimRecording = (audio: Recording) =>
    updateVersion(journal, version.id, {
      audio: { ...audio, trimStartMs: random.getInteger(900) },
    });
  return [
    ['add version', 6, () => addVersion(context, word)],
    ['rename word', 2, () => updateWord(journal, word.id, { correctWord: editLabeledText(word) })],
    ['edit meaning', 3, () => updateWord(journal, word.id, { meaning: createText('m') })],
    [
      'change photo',
      1,
      async () => updateWord(journal, word.id, { photoMediaId: await createPhoto(context) }),
    ],
    [
      'edit version',
      2,
      () => updateVersion(journal, version.id, { childForm: editLabeledText(version) }),
    ],
    ['trim', version.audio ? 1 : 0, () => trimRecording(version.audio as Recording)],
    ['replace recording', 3, () => replaceRecording(context, word, version)],
    ['delete word', 4, () => deleteRecord(context, word)],
    ['delete version', 4, () => deleteRecord(context, version)],
  ];
}

function listDeletedItemActions(
  context: ActionContext,
  record: Word | Version,
  word: Word,
): WeightedAction[] {
  async function restoreRecord(): Promise<void> {
    await (record === word ? restoreWord : restoreVersion)(context.journal, record.id);
    context.oracle.addRestore(word);
  }
  return [
    ['restore', 1, restoreRecord],
    ['purge', context.isOwner ? 2 : 0, () => purgeRecord(context, record)],
  ];
}

/** Picks something that the device's screens would offer. */
export function pickUserAction(context: ActionContext): { name: string; run(): Promise<unknown> } {
  const { journal, profileId, content, random, isOwner } = context;
  const findWord = ({ wordId }: Version) => content.words.find(({ id }) => id === wordId);
  const visibleVersions = content.versions.filter((item) => findWord(item)?.deletedAt === null);
  const version = random.pickItem(visibleVersions.filter(isLive));
  const deletedItem = random.pickItem(
    [...content.words, ...visibleVersions].filter((item) => !isLive(item)),
  );
  const deletedItemWord =
    deletedItem && ('wordId' in deletedItem ? findWord(deletedItem) : deletedItem);

  const actions: WeightedAction[] = [
    ['add word', 3, () => addWord(context)],
    [
      'rename profile',
      Number(isOwner),
      () => updateProfile(journal, profileId, { name: context.createText('p') }),
    ],
    [
      'change avatar',
      Number(isOwner),
      async () => updateProfile(journal, profileId, { avatarMediaId: await createPhoto(context) }),
    ],
    ...(version ? listWordActions(context, findWord(version) as Word, version) : []),
    ...(deletedItem && deletedItemWord
      ? listDeletedItemActions(context, deletedItem, deletedItemWord)
      : []),
  ];
  const choices = actions.flatMap((action) => Array<WeightedAction>(action[1]).fill(action));
  const [name, , run] = random.pickItem(choices) as WeightedAction;
  return { name, run };
}
