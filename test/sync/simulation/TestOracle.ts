import assert from 'node:assert/strict';

import { listMediaReferences } from '@/domain/media';
import type { Version, Word } from '@/domain/types';
import type { WordRecords } from '@/storage/records';

import type { JournalContent } from '../family';

/** Texts start with a label that edits keep, because sync may re-create a record under a new id. */
export function getLabel(record: Word | Version): string {
  const text = 'correctWord' in record ? record.correctWord : record.childForm;
  return text.split(' ')[0] ?? '';
}

function listRecordingIds({ versions, historyEvents }: Omit<WordRecords, 'words'>): string[] {
  return listMediaReferences({ versions, historyEvents })
    .filter(({ kind }) => kind === 'audio')
    .map(({ mediaId }) => mediaId);
}

/** Returns the live versions among `versions`, with their history. */
function selectLiveContent(content: WordRecords, versions: Version[]): Omit<WordRecords, 'words'> {
  const liveVersions = versions.filter(({ deletedAt }) => deletedAt === null);
  const historyEvents = content.historyEvents.filter(({ versionId }) =>
    liveVersions.some(({ id }) => id === versionId),
  );
  return { versions: liveVersions, historyEvents };
}

/** Returns the labels of the live versions and the ids of their recordings. */
function listContentKeys(content: WordRecords, versions: Version[]): string[] {
  const liveContent = selectLiveContent(content, versions);
  return [...liveContent.versions.map(getLabel), ...listRecordingIds(liveContent)];
}

/** Records the user actions independently of the engine, and checks the final state against them. */
export class TestOracle {
  readonly hashByMediaId = new Map<string, string | null>();
  /** Files that someone purged, possibly before any other device had them. */
  readonly purgedMediaIds = new Set<string>();
  /** The word label of each version label and recording id. */
  private readonly wordLabelByKey = new Map<string, string>();
  private readonly deletedKeys = new Set<string>();
  private readonly restoredWordLabels = new Set<string>();
  private readonly wordDeletions: { wordLabel: string; seenKeys: Set<string> }[] = [];

  addContent(wordLabel: string, keys: (string | undefined)[]): void {
    for (const key of keys) if (key) this.wordLabelByKey.set(key, wordLabel);
  }

  /** `content` is the deleting device's journal just before the delete. */
  addDeletion(content: WordRecords, record: Word | Version): void {
    const versions = content.versions.filter(({ id, wordId }) => [id, wordId].includes(record.id));
    const keys = listContentKeys(content, versions);
    keys.forEach((key) => this.deletedKeys.add(key));
    if ('correctWord' in record) {
      const historyEvents = content.historyEvents.filter(({ wordId }) => wordId === record.id);
      const seenKeys = [
        ...versions.map(getLabel),
        ...listRecordingIds({ versions, historyEvents }),
      ];
      this.wordDeletions.push({ wordLabel: getLabel(record), seenKeys: new Set(seenKeys) });
    }
  }

  addRestore(word: Word): void {
    this.restoredWordLabels.add(getLabel(word));
  }

  assertNoContentIsLost(content: JournalContent): void {
    const liveWordIds = content.words.flatMap(({ id, deletedAt }) =>
      deletedAt === null ? id : [],
    );
    const versions = content.versions.filter(({ wordId }) => liveWordIds.includes(wordId));
    const liveKeys = new Set(listContentKeys(content, versions));
    const lostKeys = [...this.wordLabelByKey.keys()].filter(
      (key) => !liveKeys.has(key) && !this.deletedKeys.has(key),
    );
    assert.deepEqual(lostKeys, [], 'Versions or recordings that nobody deleted are gone');
    const emptyWordIds = liveWordIds.filter(
      (id) => !versions.some(({ wordId, deletedAt }) => wordId === id && deletedAt === null),
    );
    assert.deepEqual(emptyWordIds, [], 'Live words have no version');
  }

  /** A deleted word may be live only through a restore, or content that its deleter had not seen. */
  assertNoDeletedWordIsLive(content: JournalContent): void {
    const liveLabels = content.words.filter(({ deletedAt }) => deletedAt === null).map(getLabel);
    for (const { wordLabel, seenKeys } of this.wordDeletions) {
      if (!liveLabels.includes(wordLabel) || this.restoredWordLabels.has(wordLabel)) continue;
      const hasUnseenContent = [...this.wordLabelByKey].some(
        ([key, label]) => label === wordLabel && !seenKeys.has(key),
      );
      assert.ok(hasUnseenContent, `Deleted word ${wordLabel} returned without a new version`);
    }
  }
}
