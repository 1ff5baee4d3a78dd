import type { AppLinkSettings } from './app-links/settings';
import type { Database, DatabaseConnection } from './database/connection';
import type { Mailer } from './mail/mailer';
import type { RecordsSettings } from './research/settings';

/** The server's outside world. Each entry point hands in its own. */
export interface ServerOptions {
  connection: DatabaseConnection;
  mailer: Mailer;
  /** Without it, the server has no records search. */
  records?: RecordsSettings;
  /** Without it, phones open the server's links in the browser. */
  appLinks?: AppLinkSettings;
  /** The origin at which users reach this server. */
  publicUrl: string;
  /** The origin of the browser app, for links in mail. Defaults to `publicUrl`. */
  appUrl?: string;
  /** The exported browser build. Without it, only the API is served. */
  webDirectory?: string;
  /** Comma-separated addresses or ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies?: string;
  log: { level: string; stream?: { write(line: string): void } };
  /** Returns epoch milliseconds. */
  getTime?: () => number;
}

/** What every route works with. */
export interface ServerContext extends ServerOptions {
  database: Database;
  appUrl: string;
  getTime: () => number;
}

/** Returns the server's current time plus `offsetMs`. */
export function getDate(context: Pick<ServerContext, 'getTime'>, offsetMs = 0): Date {
  return new Date(context.getTime() + offsetMs);
}
