import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';

import { nativeAppLifecycle } from './appState/nativeAppLifecycle';
import { createExpoPlayer } from './audio/expoPlayer';
import { createExpoRecorder } from './audio/expoRecorder';
import { unavailableBilling } from './billing/unavailableBilling';
import { expoCamera } from './camera/expoCamera';
import { expoClipboard } from './clipboard/expoClipboard';
import { systemClock } from './clock/systemClock';
import { expoCryptography } from './crypto/expoCryptography';
import { openSqliteDatabase } from './database/sqliteDatabase';
import { expoDateTimePickers } from './dateTimePickers/expoDateTimePickers';
import { expoDevice } from './device/expoDevice';
import { expoDocumentPicker } from './documentPicker/expoDocumentPicker';
import { createExpoFileStore } from './files/expoFileStore';
import { expoHaptics } from './haptics/expoHaptics';
import { secureKeyValueStore } from './keyValue/secureKeyValueStore';
import { expoFileTransfer } from './network/expoFileTransfer';
import { createExpoNetwork } from './network/expoNetwork';
import { openSocketIo } from './network/openSocketIo';
import { parseServerUrl } from './network/parseServerUrl';
import { expoPhotoEncoder } from './photos/expoPhotoEncoder';
import { expoPhotoLibrary } from './photos/expoPhotoLibrary';
import { expoNotifications } from './notifications/expoNotifications';
import { expoPrinter } from './printer/expoPrinter';
import type { Services } from './Services';
import { phoneSharing } from './sharing/phoneSharing';

/** Creating the services calls no native module; each one does so when it is first used. */
export function createPhoneServices(): Services {
  return {
    openDatabase: openSqliteDatabase,
    documents: createExpoFileStore(() => Paths.document),
    cache: createExpoFileStore(() => Paths.cache),
    keyValueStore: AsyncStorage,
    secureStore: secureKeyValueStore,
    serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
    network: createExpoNetwork(),
    fetch: (request) => fetch(request),
    fileTransfer: expoFileTransfer,
    openSocket: openSocketIo,
    sharing: phoneSharing,
    documentPicker: expoDocumentPicker,
    printer: expoPrinter,
    clock: systemClock,
    cryptography: expoCryptography,
    appLifecycle: nativeAppLifecycle,
    player: createExpoPlayer(),
    recorder: createExpoRecorder(),
    clipboard: expoClipboard,
    camera: expoCamera,
    photoLibrary: expoPhotoLibrary,
    photoEncoder: expoPhotoEncoder,
    dateTimePickers: expoDateTimePickers,
    device: expoDevice,
    haptics: expoHaptics,
    billing: unavailableBilling,
    notifications: expoNotifications,
  };
}
