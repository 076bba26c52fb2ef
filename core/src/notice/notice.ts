import { millisecondsInDay } from "date-fns/constants";
import { withDeadline } from "../deadline";
import { createTaskQueue, openRecord, type KeyValueStore } from "../storage/records";
import { flagsVersion, readManifest, type Manifest } from "./manifest";
import { LAST_CHECK, LAST_MANIFEST, NOTICE_STATE, type NoticeState } from "./records";
import { compareReleases, isSameRelease, isVersion } from "./versions";

const MANIFEST_TIMEOUT_MS = 5000;

export type NoticeView = Readonly<{
  /** Set while the banner is to be on screen. */
  banner: Readonly<{ updateUrl: string }> | null;
  /** The quiet offer in About. */
  offer: Readonly<{ updateUrl: string; latest: string; isBad: boolean }> | null;
}>;

export type NoticeEnvironment = Readonly<{
  installedVersion: string | undefined;
  storage: KeyValueStore;
  now(): number;
  hasSignal(): boolean;
  /** The Map is in front, with neither turn-by-turn nor a permission prompt over it. */
  isStageFree(): boolean;
  /** Gives the body of a successful reply and rejects on any other. Null when no host is configured. */
  fetchManifest: ((signal: AbortSignal) => Promise<string>) | null;
  onChange(view: NoticeView): void;
}>;

/** None of these calls ever rejects. */
export type UpdateNotice = Readonly<{
  /** At launch, on return to the foreground and when signal comes back. */
  check(): Promise<void>;
  /** When the signal or the stage changes. */
  review(): Promise<void>;
  dismiss(): Promise<void>;
  /** The update link has opened, so the banner's work is done. */
  close(): void;
}>;

/** A time a day or more ahead was written by a wrong clock, and would block checks until it came. */
function isDue(lastCheck: number | null, now: number): boolean {
  return lastCheck === null || Math.abs(now - lastCheck) >= millisecondsInDay;
}

function hasBeenTold({ lastDismissedVersion, shownVersions }: NoticeState, version: string): boolean {
  return [lastDismissedVersion, ...shownVersions].some((told) => isSameRelease(told, version));
}

export function createUpdateNotice(environment: NoticeEnvironment): UpdateNotice {
  const { installedVersion, storage, now, hasSignal, isStageFree, fetchManifest, onChange } = environment;
  const version = isVersion(installedVersion) ? installedVersion : null;
  const state = openRecord(storage, NOTICE_STATE);
  const lastCheck = openRecord(storage, LAST_CHECK);
  const lastManifest = openRecord(storage, LAST_MANIFEST);
  const inTurn = createTaskQueue();
  let manifest: Manifest | null = null;
  /** "granted": the one showing is on record and belongs to this run. */
  let showing: "none" | "granted" | "over" = "none";

  const isFlagged = (): boolean => manifest !== null && flagsVersion(manifest, version ?? undefined);
  const mayAppear = (): boolean => isFlagged() && hasSignal() && isStageFree();

  function publish(): void {
    if (!manifest || !version || !hasSignal()) return onChange({ banner: null, offer: null });
    const { updateUrl, latest } = manifest;
    const isBad = isFlagged();
    onChange({
      banner: showing === "granted" && mayAppear() ? { updateUrl } : null,
      offer: isBad || compareReleases(latest, version) > 0 ? { updateUrl, latest, isBad } : null,
    });
  }

  async function ask(): Promise<void> {
    const previous = await lastCheck.read();
    if (!fetchManifest || !hasSignal() || !isDue(previous, now())) return;
    // Recorded first: a request that a crash or a full disk kept off the record could be repeated without end.
    await lastCheck.update(now);
    if (!hasSignal()) return void (await lastCheck.update(() => previous));
    const received = readManifest(await withDeadline(MANIFEST_TIMEOUT_MS, fetchManifest)).manifest;
    if (!received) return;
    manifest = received;
    await lastManifest.update(() => received);
  }

  async function claimShowing(): Promise<void> {
    manifest ??= await lastManifest.read();
    if (!version || showing !== "none" || !mayAppear()) return;
    const before = await state.read();
    if (hasBeenTold(before, version) || !mayAppear()) return;
    await state.update(() => ({ ...before, shownVersions: [...before.shownVersions, version] }));
    showing = "granted";
    if (mayAppear()) return;
    // The moment passed during the write. Hand the showing back; if that fails, this run still holds it.
    await state.update(() => before);
    showing = "none";
  }

  const quietly = (task: () => Promise<unknown>): Promise<unknown> => inTurn(task).catch(() => undefined);

  async function review(): Promise<void> {
    publish();
    await quietly(claimShowing);
    publish();
  }

  function close(): void {
    showing = "over";
    publish();
  }

  return {
    review,
    close,
    async check() {
      // Queued ahead of the showing, so that a manifest that clears this version is heard first.
      void quietly(ask);
      await review();
    },
    async dismiss() {
      close();
      await state.update((before) => ({ ...before, lastDismissedVersion: version })).catch(() => undefined);
    },
  };
}
