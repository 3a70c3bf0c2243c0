// Generated from server/openapi.json by `npm run api:generate` in server/.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['checkHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listSessions'];
    put?: never;
    post: operations['createSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/recover': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['recoverSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sessions/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['deleteSession'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account/recovery-code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['replaceRecoveryCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/subscription': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put: operations['reportSubscription'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/profiles': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['listProfiles'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/profiles/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['deleteProfile'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/push': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['pushChanges'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync/pull': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['pullRecords'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/media/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['downloadMedia'];
    put: operations['uploadMedia'];
    post?: never;
    delete?: never;
    options?: never;
    head: operations['getMediaHeaders'];
    patch?: never;
    trace?: never;
  };
  '/invites': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['createInvite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites/{code}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get: operations['getInvitePage'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/invites/{code}/accept': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post: operations['acceptInvite'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/members/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete: operations['removeMember'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    SubscriptionReport: {
      /** @description Null, or a time at or before verifiedAt, reports a lapse or refund. */
      syncExpiresAt: number | null;
      unlimitedWords: boolean;
      verifiedAt: number;
    };
    PushRequest: {
      profileId: string;
      /** @description The stored pull cursor, if there is one. */
      cursor?: string;
      /** @enum {string} */
      mode?: 'normal' | 'restore';
      /** @description Updates the caller's member record. */
      displayName?: string;
      changes: components['schemas']['Change'][];
    };
    Change:
      | components['schemas']['UpsertChange']
      | components['schemas']['SnapshotChange']
      | components['schemas']['DeleteChange']
      | components['schemas']['RestoreChange']
      | components['schemas']['PurgeChange'];
    UpsertChange: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      operation: 'upsert';
    } & (
      | {
          id: string;
          recordId: string;
          updatedAt: number;
          /** @constant */
          operation: 'upsert';
          /** @constant */
          entity: 'profile';
          fields: {
            name?: string;
            birthDate?: string | null;
            /** @enum {string} */
            color?: 'teal' | 'orange' | 'pink' | 'purple' | 'green' | 'blue';
            avatarMediaId?: string | null;
            createdAt?: number;
          };
        }
      | {
          id: string;
          recordId: string;
          updatedAt: number;
          /** @constant */
          operation: 'upsert';
          /** @constant */
          entity: 'word';
          fields: {
            correctWord?: string;
            meaning?: string | null;
            photoMediaId?: string | null;
            createdAt?: number;
          };
        }
      | {
          id: string;
          recordId: string;
          updatedAt: number;
          /** @constant */
          operation: 'upsert';
          /** @constant */
          entity: 'version';
          fields: {
            wordId?: string;
            childForm?: string;
            /** Format: date */
            heardOn?: string;
            audio?: components['schemas']['Audio'] | null;
            createdAt?: number;
            authorId?: string;
            authorName?: string;
          };
        }
      | {
          id: string;
          recordId: string;
          updatedAt: number;
          /** @constant */
          operation: 'upsert';
          /** @constant */
          entity: 'historyEvent';
          fields: {
            wordId: string;
            versionId: string | null;
            /** @enum {string} */
            type: 'created' | 'edited' | 'versionAdded' | 'recordingReplaced' | 'photoChanged';
            field: string | null;
            oldValue: string | null;
            newValue: string | null;
            oldMediaId: string | null;
            newMediaId: string | null;
            at: number;
            authorId?: string;
            authorName?: string;
          };
        }
    );
    Audio: {
      mediaId: string;
      durationMs: number;
      levels: string | null;
      trimStartMs: number | null;
      trimEndMs: number | null;
    };
    SnapshotChange: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      operation: 'snapshot';
    } & (
      | {
          id: string;
          recordId: string;
          updatedAt: number;
          /** @constant */
          operation: 'snapshot';
          /** @constant */
          entity: 'profile';
          fields: {
            name: string;
            birthDate: string | null;
            /** @enum {string} */
            color: 'teal' | 'orange' | 'pink' | 'purple' | 'green' | 'blue';
            avatarMediaId: string | null;
            createdAt: number;
          };
        }
      | {
          id: string;
          recordId: string;
          updatedAt: number;
          /** @constant */
          operation: 'snapshot';
          /** @constant */
          entity: 'word';
          fields: {
            correctWord: string;
            meaning: string | null;
            photoMediaId: string | null;
            createdAt: number;
            deletedAt: number | null;
          };
          seenVersionIds?: string[];
          seenMediaIds?: string[];
        }
      | {
          id: string;
          recordId: string;
          updatedAt: number;
          /** @constant */
          operation: 'snapshot';
          /** @constant */
          entity: 'version';
          fields: {
            wordId: string;
            childForm: string;
            /** Format: date */
            heardOn: string;
            audio: components['schemas']['Audio'] | null;
            createdAt: number;
            deletedAt: number | null;
            authorId?: string;
            authorName?: string;
          };
          seenVersionIds?: string[];
          seenMediaIds?: string[];
        }
      | {
          id: string;
          recordId: string;
          updatedAt: number;
          /** @constant */
          operation: 'snapshot';
          /** @constant */
          entity: 'historyEvent';
          fields: {
            wordId: string;
            versionId: string | null;
            /** @enum {string} */
            type: 'created' | 'edited' | 'versionAdded' | 'recordingReplaced' | 'photoChanged';
            field: string | null;
            oldValue: string | null;
            newValue: string | null;
            oldMediaId: string | null;
            newMediaId: string | null;
            at: number;
            authorId?: string;
            authorName?: string;
          };
        }
    );
    DeleteChange: {
      id: string;
      recordId: string;
      updatedAt: number;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      operation: 'delete';
      /** @enum {string} */
      entity: 'word' | 'version';
      seenVersionIds: string[];
      seenMediaIds: string[];
    };
    RestoreChange: {
      id: string;
      recordId: string;
      updatedAt: number;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      operation: 'restore';
      /** @enum {string} */
      entity: 'word' | 'version';
    };
    PurgeChange: {
      id: string;
      recordId: string;
      updatedAt: number;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      operation: 'purge';
      /** @enum {string} */
      entity: 'word' | 'version';
    };
    ErrorResponse: {
      error: {
        code: components['schemas']['ErrorCode'];
        message: string;
      };
    };
    /** @enum {string} */
    ErrorCode:
      | 'invalid_request'
      | 'checksum_mismatch'
      | 'unauthorized'
      | 'invalid_recovery_code'
      | 'forbidden'
      | 'member_removed'
      | 'subscription_lapsed'
      | 'not_found'
      | 'profile_not_found'
      | 'media_not_found'
      | 'invite_not_found'
      | 'profile_conflict'
      | 'cursor_invalid'
      | 'media_conflict'
      | 'invite_used'
      | 'invite_expired'
      | 'profile_deleted'
      | 'payload_too_large'
      | 'too_many_changes'
      | 'storage_full'
      | 'unsupported_media_type'
      | 'rate_limited'
      | 'internal_error'
      | 'unavailable';
    NewAccountSession: {
      token: string;
      sessionId: string;
      /** @description The same for all of the owner's phones. */
      authorId: string;
      recoveryCode: string;
    };
    SessionSummary: {
      id: string;
      deviceName: string;
      createdAt: number;
      /** @description Accurate to one hour. */
      lastSeenAt: number;
      isCurrent: boolean;
    };
    OwnerSession: {
      token: string;
      sessionId: string;
      /** @description The same for all of the owner's phones. */
      authorId: string;
    };
    SubscriptionState: {
      /** @enum {string} */
      access: 'active' | 'lapsed';
      unlimitedWords: boolean;
    };
    ProfileSummary: {
      id: string;
      /** @description Null for a deleted profile. */
      name: string | null;
      role: components['schemas']['Role'];
      /** @enum {string} */
      access: 'active' | 'lapsed' | 'deleted';
    };
    /** @enum {string} */
    Role: 'owner' | 'editor';
    PushResponse: {
      /** @description In the order of `changes`. */
      results: components['schemas']['ChangeResult'][];
      /** @description The new head, if a pull would only return what this push sent. */
      cursor?: string;
    };
    ChangeResult:
      | {
          /** @constant */
          status: 'applied';
        }
      | {
          /** @constant */
          status: 'superseded';
        }
      | {
          /** @constant */
          status: 'rejected';
          code: components['schemas']['RejectionCode'];
        };
    /** @enum {string} */
    RejectionCode:
      | 'invalid_change'
      | 'forbidden'
      | 'immutable_field'
      | 'record_not_found'
      | 'word_not_found'
      | 'word_purged'
      | 'version_purged'
      | 'word_limit_reached'
      | 'storage_full';
    PullResponse: {
      records: components['schemas']['SyncRecord'][];
      cursor: string;
      hasMore: boolean;
      /** @description How many words an editor may still add. Null without a limit, and for the owner. */
      remainingWordCount: number | null;
    };
    SyncRecord:
      | components['schemas']['ProfileRecord']
      | components['schemas']['WordRecord']
      | components['schemas']['VersionRecord']
      | components['schemas']['HistoryEventRecord']
      | components['schemas']['MemberRecord']
      | components['schemas']['MediaRecord']
      | components['schemas']['TombstoneRecord'];
    ProfileRecord: {
      name: string;
      birthDate: string | null;
      /** @enum {string} */
      color: 'teal' | 'orange' | 'pink' | 'purple' | 'green' | 'blue';
      avatarMediaId: string | null;
      createdAt: number;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'profile';
      id: string;
      updatedAt: number;
    };
    WordRecord: {
      correctWord: string;
      meaning: string | null;
      photoMediaId: string | null;
      createdAt: number;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'word';
      id: string;
      updatedAt: number;
      deletedAt: number | null;
    };
    VersionRecord: {
      wordId: string;
      childForm: string;
      /** Format: date */
      heardOn: string;
      audio: components['schemas']['AudioOutput'] | null;
      createdAt: number;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'version';
      id: string;
      updatedAt: number;
      deletedAt: number | null;
      authorId: string;
      authorName: string;
    };
    HistoryEventRecord: {
      wordId: string;
      versionId: string | null;
      /** @enum {string} */
      type: 'created' | 'edited' | 'versionAdded' | 'recordingReplaced' | 'photoChanged';
      field: string | null;
      oldValue: string | null;
      newValue: string | null;
      oldMediaId: string | null;
      newMediaId: string | null;
      at: number;
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'historyEvent';
      id: string;
      authorId: string;
      authorName: string;
    };
    MemberRecord: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'member';
      id: string;
      displayName: string;
      role: components['schemas']['Role'];
      /** @enum {string} */
      status: 'invited' | 'accepted' | 'removed';
      inviteExpiresAt: number | null;
    };
    /** @description The file with this id is stored. */
    MediaRecord: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'media';
      id: string;
    };
    TombstoneRecord: {
      /**
       * @description discriminator enum property added by openapi-typescript
       * @enum {string}
       */
      entity: 'tombstone';
      id: string;
      /** @enum {string} */
      purgedEntity: 'word' | 'version' | 'media';
    };
    StoredMedia: {
      size: number;
      sha256: string;
    };
    Invite: {
      memberId: string;
      expiresAt: number;
    };
    MemberSession: {
      token: string;
      profileId: string;
      /** @description Also the member's author id. */
      memberId: string;
    };
    AudioOutput: {
      mediaId: string;
      durationMs: number;
      levels: string | null;
      trimStartMs: number | null;
      trimEndMs: number | null;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  checkHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            /** @constant */
            status: 'ok';
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listSessions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            sessions: components['schemas']['SessionSummary'][];
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          deviceName: string;
          subscription: components['schemas']['SubscriptionReport'];
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['NewAccountSession'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  recoverSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          deviceName: string;
          recoveryCode: string;
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OwnerSession'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteSession: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  replaceRecoveryCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            recoveryCode: string;
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  reportSubscription: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SubscriptionReport'];
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SubscriptionState'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listProfiles: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            authorId: string;
            profiles: components['schemas']['ProfileSummary'][];
          };
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteProfile: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  pushChanges: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PushRequest'];
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PushResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  pullRecords: {
    parameters: {
      query: {
        profileId: string;
        /** @description Omitted or empty to pull from the start. */
        since?: string;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PullResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  downloadMedia: {
    parameters: {
      query: {
        profileId: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          'x-content-sha256': string;
          'content-length': number;
          [name: string]: unknown;
        };
        content: {
          'audio/mp4': string;
          'image/jpeg': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  uploadMedia: {
    parameters: {
      query: {
        profileId: string;
      };
      header: {
        'x-content-sha256': string;
      };
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/octet-stream': string;
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['StoredMedia'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getMediaHeaders: {
    parameters: {
      query: {
        profileId: string;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          'x-content-sha256': string;
          'content-length': number;
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createInvite: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          profileId: string;
          /** @description 128 random bits in lowercase hexadecimal. */
          code: string;
          ownerName: string;
          /** @description Labels the invite until it is accepted. */
          inviteeName?: string;
        };
      };
    };
    responses: {
      /** @description Success */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Invite'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getInvitePage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        /** @description 128 random bits in lowercase hexadecimal. */
        code: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/html': string;
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  acceptInvite: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        /** @description 128 random bits in lowercase hexadecimal. */
        code: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          displayName: string;
          /** @description 128 random bits in lowercase hexadecimal. */
          clientSecret: string;
        };
      };
    };
    responses: {
      /** @description Success */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MemberSession'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  removeMember: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Success */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
}
