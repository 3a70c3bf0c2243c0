import type { AppLifecycle } from './appState/AppLifecycle';
import type { Player } from './audio/Player';
import type { Recorder } from './audio/Recorder';
import type { Billing } from './billing/Billing';
import type { Camera } from './camera/Camera';
import type { Clipboard } from './clipboard/Clipboard';
import type { Clock } from './clock/Clock';
import type { Cryptography } from './crypto/Cryptography';
import type { DatabaseConnection } from './database/DatabaseConnection';
import type { DateTimePickers } from './dateTimePickers/DateTimePickers';
import type { Device } from './device/Device';
import type { DocumentPicker } from './documentPicker/DocumentPicker';
import type { FileStore } from './files/FileStore';
import type { Haptics } from './haptics/Haptics';
import type { KeyValueStore } from './keyValue/KeyValueStore';
import type { PhotoEncoder } from './photos/PhotoEncoder';
import type { PhotoLibrary } from './photos/PhotoLibrary';
import type { FileTransfer, Network, OpenSocket } from './network/Network';
import type { Notifications } from './notifications/Notifications';
import type { Printer } from './printer/Printer';
import type { Sharing } from './sharing/Sharing';

/** The facilities that the journal's storage needs. */
export interface StorageServices {
  openDatabase: () => Promise<DatabaseConnection>;
  /** The document directory: persistent, and included in the phone's backup. */
  documents: FileStore;
  /** The cache directory: temporary files that the system may delete. */
  cache: FileStore;
  keyValueStore: KeyValueStore;
  clock: Clock;
  cryptography: Cryptography;
}

/** The facilities that the sync engine needs. */
export interface SyncServices extends StorageServices {
  /** Without a trailing slash. Null when the build has no server. */
  serverUrl: string | null;
  /** Secrets, kept on this device only. */
  secureStore: KeyValueStore;
  appLifecycle: AppLifecycle;
  device: Pick<Device, 'getName'>;
  network: Network;
  fetch: (request: Request) => Promise<Response>;
  fileTransfer: FileTransfer;
  openSocket: OpenSocket;
}

/** Every device and network facility. An entry point creates it and passes it to the app. */
export interface Services extends SyncServices {
  sharing: Sharing;
  documentPicker: DocumentPicker;
  printer: Printer;
  player: Player;
  recorder: Recorder;
  clipboard: Clipboard;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  photoEncoder: PhotoEncoder;
  dateTimePickers: DateTimePickers;
  device: Device;
  haptics: Haptics;
  billing: Billing;
  notifications: Notifications;
}
