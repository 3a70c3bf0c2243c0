import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';

import { systemClock } from './clock/systemClock';
import { expoCryptography } from './crypto/expoCryptography';
import { openSqliteDatabase } from './database/sqliteDatabase';
import { createExpoFileStore } from './files/expoFileStore';
import { secureKeyValueStore } from './keyValue/secureKeyValueStore';
import type { Services } from './Services';

/** Creating the services calls no native module; each one does so when it is first used. */
export function createPhoneServices(): Services {
  return {
    openDatabase: openSqliteDatabase,
    documents: createExpoFileStore(() => Paths.document),
    cache: createExpoFileStore(() => Paths.cache),
    keyValueStore: AsyncStorage,
    secureStore: secureKeyValueStore,
    clock: systemClock,
    cryptography: expoCryptography,
  };
}
