export type SqlValue = string | number | null;

/** One connection to a SQLite file. The caller serializes access to it. */
export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns each result row, if any, as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqliteAdapter {
  /** Opens `fileName`, creating the file if it does not exist. */
  openDatabase(fileName: string): Promise<SqliteConnection>;
}

export interface KeyValueAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Unsubscribe = () => void;

export interface NetworkAdapter {
  /** Calls `listener` when the device joins, leaves or changes a network. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface AppStateAdapter {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** The adapters that the session, the offline store and sync depend on. */
export interface CoreAdapters {
  sqlite: SqliteAdapter;
  /** Holds the bearer token. Its calls can reject while the phone is locked. */
  secureStore: KeyValueAdapter;
  /** Holds the server URL, the connection mode and the user's settings. */
  settings: KeyValueAdapter;
  network: NetworkAdapter;
  appState: AppStateAdapter;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createUuid: () => string;
  getCurrentTime: () => Date;
  appVersion: string;
  /** The URL that Server setup starts with. */
  initialServerUrl?: string;
}
