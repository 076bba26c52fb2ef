import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import type { Report } from "@skyway/core/reports/report";
import Database from "better-sqlite3";

const DATABASE_FORMAT = 1;

export type StoredReport = Report & Readonly<{ id: string; receivedAt: string; mailedAt: string | null }>;

export type ReportRepository = Readonly<{
  /** Returns once the report is on disk. False if its id is already taken. */
  add(id: string, report: Report, receivedAt: Date): boolean;
  find(id: string): StoredReport | undefined;
  list(): StoredReport[];
  unmailed(): StoredReport[];
  markMailed(id: string, at: Date): void;
  remove(ids: readonly string[]): void;
  close(): void;
}>;

function openDatabase(file: string): Database.Database {
  // Reports hold email addresses, so the folder is for the host's own user.
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file);
  const format = database.pragma("user_version", { simple: true }) as number;
  if (format > DATABASE_FORMAT) throw new Error(`${file} has format ${format}, from a newer release than this one`);
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("secure_delete = ON");
  database.exec(`
    CREATE TABLE IF NOT EXISTS reports (
      id TEXT PRIMARY KEY, receivedAt TEXT NOT NULL, email TEXT NOT NULL, type TEXT NOT NULL,
      message TEXT NOT NULL, placeId TEXT, mailedAt TEXT
    );
    CREATE INDEX IF NOT EXISTS unmailed ON reports (receivedAt) WHERE mailedAt IS NULL;
    PRAGMA user_version = ${DATABASE_FORMAT};
  `);
  return database;
}

export function openReportRepository(file: string): ReportRepository {
  const database = openDatabase(file);
  const select = (rest: string) => database.prepare<unknown[], StoredReport>(`SELECT * FROM reports ${rest}`);
  const byId = select("WHERE id = ?");
  const all = select("ORDER BY receivedAt, rowid");
  const unmailed = select("WHERE mailedAt IS NULL ORDER BY receivedAt");
  const insert = database.prepare(
    "INSERT INTO reports VALUES (:id, :receivedAt, :email, :type, :message, :placeId, NULL) ON CONFLICT DO NOTHING",
  );
  const markMailed = database.prepare("UPDATE reports SET mailedAt = ? WHERE id = ?");
  const remove = database.prepare("DELETE FROM reports WHERE id IN (SELECT value FROM json_each(?))");
  return {
    add: (id, report, receivedAt) => insert.run({ ...report, id, receivedAt: receivedAt.toISOString() }).changes === 1,
    find: (id) => byId.get(id),
    list: () => all.all(),
    unmailed: () => unmailed.all(),
    markMailed: (id, at) => void markMailed.run(at.toISOString(), id),
    remove(ids) {
      remove.run(JSON.stringify(ids));
      // The write-ahead log would still hold what was deleted.
      database.pragma("wal_checkpoint(TRUNCATE)");
    },
    close: () => void database.close(),
  };
}
