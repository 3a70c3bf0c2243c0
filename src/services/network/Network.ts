export interface Network {
  /** Whether the phone has a connection. The server may still be out of reach. */
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Moves files between the disk and the server without holding them in memory. */
export interface FileTransfer {
  /** PUTs a file of the document directory. Resolves for any HTTP status. */
  upload(path: string, request: TransferRequest): Promise<{ status: number; body: string }>;
  /** GETs a file into the cache directory. Rejects for any status outside 200–299. */
  download(path: string, request: TransferRequest): Promise<void>;
}

export interface SocketListeners {
  /** Also called after each reconnection. Events in between are not delivered. */
  onConnect(): void;
  onProfileChanged(profileId: string): void;
  /** The server refused or ended the connection. A request returns the reason. */
  onRefused(): void;
}

/** Keeps a socket connected until the returned function is called. */
export type OpenSocket = (url: string, token: string, listeners: SocketListeners) => () => void;
