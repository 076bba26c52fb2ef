import { z } from "zod";
import type { RecordKind } from "./records";

const settingsSchema = z.object({ avoidStairs: z.boolean().default(false) });
export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS: RecordKind<Settings> = {
  key: "skyway.settings",
  format: 1,
  schema: settingsSchema,
  empty: settingsSchema.parse({}),
};
