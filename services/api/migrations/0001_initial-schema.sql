-- Up Migration

-- Every time is a bigint of milliseconds since 1970, taken from the server's clock and never from now().
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE users (
  id uuid PRIMARY KEY,
  address_hash text NOT NULL UNIQUE,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 24),
  unit_pref text NOT NULL CHECK (unit_pref IN ('kn', 'kmh')),
  created_at bigint NOT NULL
);

CREATE TABLE sign_in_codes (
  address_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempts_left integer NOT NULL,
  expires_at bigint NOT NULL
);

CREATE TABLE tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at bigint NOT NULL
);
CREATE INDEX ON tokens (user_id);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at bigint NOT NULL
);
CREATE INDEX ON rate_limits (expires_at);

CREATE TABLE courses (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 3 AND 40),
  is_public boolean NOT NULL,
  start_a_lat double precision NOT NULL,
  start_a_lon double precision NOT NULL,
  start_b_lat double precision NOT NULL,
  start_b_lon double precision NOT NULL,
  finish_a_lat double precision NOT NULL,
  finish_a_lon double precision NOT NULL,
  finish_b_lat double precision NOT NULL,
  finish_b_lon double precision NOT NULL,
  created_at bigint NOT NULL,
  -- A deleted course is kept, hidden, for as long as a race refers to it.
  deleted_at bigint,
  -- The name in lower case and without accents.
  search_name text NOT NULL,
  -- The start on the unit sphere, where straight-line order equals great-circle order.
  start_vector cube NOT NULL
);
CREATE INDEX ON courses (owner_id, created_at DESC, id);
CREATE INDEX ON courses (created_at DESC, id) WHERE is_public AND deleted_at IS NULL;
CREATE INDEX ON courses USING gist (start_vector) WHERE is_public AND deleted_at IS NULL;
CREATE INDEX ON courses USING gin (search_name gin_trgm_ops) WITH (fastupdate = off)
  WHERE is_public AND deleted_at IS NULL;
CREATE INDEX ON courses (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE marks (
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  "order" integer NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  rounding text CHECK (rounding IN ('port', 'starboard')),
  -- A gate has a second point instead of a rounding side.
  gate_lat double precision,
  gate_lon double precision,
  PRIMARY KEY (course_id, "order"),
  CHECK ((rounding IS NULL) = (gate_lat IS NOT NULL AND gate_lon IS NOT NULL))
);

CREATE TABLE leaderboard_entries (
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  trip_id uuid NOT NULL,
  -- Set for a time from a live race. The entry outlives the race, so this is no foreign key.
  race_id uuid,
  elapsed_s integer NOT NULL,
  achieved_at bigint NOT NULL,
  expires_at bigint,
  PRIMARY KEY (course_id, user_id)
);
CREATE INDEX ON leaderboard_entries (course_id, elapsed_s, achieved_at, user_id) INCLUDE (expires_at);
CREATE INDEX ON leaderboard_entries (user_id, trip_id);
CREATE INDEX ON leaderboard_entries (race_id) WHERE race_id IS NOT NULL;
CREATE INDEX ON leaderboard_entries (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE rooms (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('race', 'share')),
  ticket text NOT NULL UNIQUE,
  -- When the code and the ticket stop working. Null while the race or shared trip is live.
  closes_at bigint
);
CREATE INDEX ON rooms (closes_at) WHERE closes_at IS NOT NULL;

CREATE TABLE room_codes (
  code char(6) PRIMARY KEY CHECK (code <> '000000'),
  room_id uuid NOT NULL UNIQUE REFERENCES rooms ON DELETE CASCADE
);

CREATE TABLE races (
  id uuid PRIMARY KEY,
  room_id uuid NOT NULL REFERENCES rooms ON DELETE CASCADE,
  race_number integer NOT NULL,
  course_id uuid NOT NULL REFERENCES courses,
  host_id uuid REFERENCES users ON DELETE SET NULL,
  code char(6) NOT NULL,
  state text NOT NULL CHECK (state IN ('open', 'running', 'finished')),
  created_at bigint NOT NULL,
  decision_number integer NOT NULL,
  gun_version integer NOT NULL,
  signal text CHECK (signal IN ('postponed', 'recalled', 'abandoned')),
  gun_t bigint,
  sequence_length_s integer NOT NULL,
  finish_window_min integer NOT NULL,
  time_limit_min integer NOT NULL,
  deadline_t bigint NOT NULL,
  ended_at bigint CHECK ((ended_at IS NOT NULL) = (state = 'finished')),
  UNIQUE (room_id, race_number)
);
CREATE INDEX ON races (course_id);
CREATE INDEX ON races (host_id);
CREATE INDEX ON races (ended_at, deadline_t);

CREATE TABLE race_entries (
  race_id uuid NOT NULL REFERENCES races ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The track is deleted long before the entry, so this is no foreign key.
  track_id integer NOT NULL,
  trip_id uuid,
  trip_expires_at bigint,
  status text NOT NULL CHECK (status IN ('joined', 'started', 'finished', 'dnf')),
  tracked_from_t bigint NOT NULL,
  tracked_until_t bigint,
  is_track_complete boolean NOT NULL,
  is_removed boolean NOT NULL,
  retired_at bigint,
  host_result text CHECK (host_result IN ('ocs', 'dsq', 'retired', 'finished')),
  host_finish_t bigint,
  gun_version integer NOT NULL,
  fix_count integer NOT NULL,
  last_fix_t bigint,
  start_t bigint,
  finish_t bigint,
  rounding_times double precision[] NOT NULL,
  next_mark integer GENERATED ALWAYS AS (cardinality(rounding_times)) STORED,
  last_finish_crossing_t bigint,
  is_mark_missed boolean NOT NULL,
  is_over_early boolean NOT NULL,
  is_estimated boolean NOT NULL,
  -- False from a change of progress until the sweep has applied its consequences to the race.
  is_reconciled boolean NOT NULL DEFAULT true,
  PRIMARY KEY (race_id, user_id)
);
CREATE INDEX ON race_entries (user_id);
CREATE INDEX ON race_entries (race_id) WHERE NOT is_reconciled;

CREATE TABLE live_sessions (
  id uuid PRIMARY KEY,
  room_id uuid NOT NULL UNIQUE REFERENCES rooms ON DELETE CASCADE,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  trip_id uuid NOT NULL,
  code char(6) NOT NULL,
  state text NOT NULL CHECK (state IN ('active', 'ended')),
  created_at bigint NOT NULL,
  last_point_at bigint,
  ended_at bigint CHECK ((ended_at IS NOT NULL) = (state = 'ended')),
  end_reason text CHECK (end_reason IN ('tripStopped', 'sharingStopped', 'timedOut'))
);
CREATE INDEX ON live_sessions (owner_id);

CREATE TABLE tracks (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  race_id uuid REFERENCES races ON DELETE CASCADE,
  live_session_id uuid UNIQUE REFERENCES live_sessions ON DELETE CASCADE,
  acked_seq integer NOT NULL,
  position_count integer NOT NULL DEFAULT 0,
  CHECK (num_nonnulls(race_id, live_session_id) = 1)
) WITH (fillfactor = 50);
CREATE INDEX ON tracks (race_id);

CREATE TABLE positions (
  track_id integer NOT NULL REFERENCES tracks ON DELETE CASCADE,
  -- The newest fix, sent ahead of a backlog. It is displayed but not scored, and arrives again in order.
  is_preview boolean NOT NULL,
  t bigint NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  speed_kn double precision,
  cog_deg double precision,
  PRIMARY KEY (track_id, t, is_preview)
);
