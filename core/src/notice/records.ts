import { z } from "zod";
import type { RecordKind } from "../storage/records";
import { manifestSchema, type Manifest } from "./manifest";

const noticeStateSchema = z.object({ lastDismissedVersion: z.string().nullable(), shownVersions: z.array(z.string()) });
export type NoticeState = z.infer<typeof noticeStateSchema>;

// Three records, so that damage to a time or a manifest cannot lose which versions have been told.
export const NOTICE_STATE: RecordKind<NoticeState> = {
  key: "skyway.notice",
  format: 1,
  schema: noticeStateSchema,
  empty: { lastDismissedVersion: null, shownVersions: [] },
};

export const LAST_CHECK: RecordKind<number | null> = {
  key: "skyway.manifestCheckedAt",
  format: 1,
  schema: z.number().nullable(),
  empty: null,
};

export const LAST_MANIFEST: RecordKind<Manifest | null> = {
  key: "skyway.manifest",
  format: 1,
  schema: manifestSchema.nullable(),
  empty: null,
};
