import type { SignInCode, StoredToken } from "@tackwake/api/src/stores/accountStore";
import type { CourseRecord, LeaderboardEntry } from "@tackwake/api/src/stores/courseStore";
import type { EntryRecord, RaceRecord } from "@tackwake/api/src/stores/raceStore";
import type { ShareRecord, StoredRoom, StoredTrack } from "@tackwake/api/src/stores/roomStore";
import type { Position, User } from "@tackwake/contracts";

type Filter<Row> = Partial<Row> | ((row: Row) => boolean);

function toPredicate<Row extends object>(filter: Filter<Row>): (row: Row) => boolean {
  if (typeof filter === "function") return filter;
  return (row) => Object.entries(filter).every(([key, value]) => row[key as keyof Row] === value);
}

/** Rows are replaced on update, so that a row that was read stays a snapshot, as with a real database. */
export class Table<Row extends object> {
  private rows: Row[] = [];

  insertRow(row: Row): void {
    this.rows.push(row);
  }

  listRows(filter: Filter<Row>): Row[] {
    return this.rows.filter(toPredicate(filter));
  }

  findRow(filter: Filter<Row>): Row | null {
    return this.rows.find(toPredicate(filter)) ?? null;
  }

  updateRows(filter: Filter<Row>, changes: Partial<Row>): void {
    const isMatch = toPredicate(filter);
    this.rows = this.rows.map((row) => (isMatch(row) ? { ...row, ...changes } : row));
  }

  deleteRows(filter: Filter<Row>): void {
    const isMatch = toPredicate(filter);
    this.rows = this.rows.filter((row) => !isMatch(row));
  }
}

export interface CourseRow extends Omit<CourseRecord, "ownerId"> {
  ownerId: string | null;
  deletedAt: number | null;
}

interface TrackRow extends StoredTrack {
  id: number;
  /** The id of the race or the shared trip. */
  parentId: string;
  positionsByT: Map<number, Position>;
  latest: Position | null;
}

export class Tables {
  readonly users = new Table<User & { addressHash: string }>();
  readonly signInCodes = new Table<SignInCode>();
  readonly tokens = new Table<StoredToken>();
  readonly rateLimits = new Table<{ key: string; hitCount: number; expiresAt: number }>();
  readonly courses = new Table<CourseRow>();
  readonly times = new Table<LeaderboardEntry>();
  readonly rooms = new Table<StoredRoom>();
  readonly races = new Table<RaceRecord>();
  readonly entries = new Table<EntryRecord & { isReconciled: boolean }>();
  readonly shares = new Table<ShareRecord>();
  readonly tracks = new Table<TrackRow>();

  findDisplayName(userId: string | null): string | null {
    return this.users.findRow(({ id }) => id === userId)?.displayName ?? null;
  }

  /** The equivalent of ON DELETE CASCADE below rooms, races, shared trips and courses. */
  deleteOrphans(): void {
    const { rooms, races, shares, courses } = this;
    races.deleteRows(({ roomId }) => !rooms.findRow({ id: roomId }));
    shares.deleteRows(({ roomId }) => !rooms.findRow({ id: roomId }));
    this.entries.deleteRows(({ raceId }) => !races.findRow({ id: raceId }));
    this.tracks.deleteRows(
      ({ parentId }) => !races.findRow({ id: parentId }) && !shares.findRow({ id: parentId }),
    );
    this.times.deleteRows(({ courseId }) => !courses.findRow({ id: courseId }));
  }
}

export function isAtOrBefore(t: number | null, limitT: number): boolean {
  return t !== null && t <= limitT;
}
