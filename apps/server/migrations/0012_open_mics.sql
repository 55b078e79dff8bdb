CREATE TABLE open_mics (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_id uuid NOT NULL REFERENCES venues ON DELETE CASCADE,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('mic', 'jam')),
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  slot_count integer NOT NULL CHECK (slot_count > 0),
  slot_minutes integer NOT NULL CHECK (slot_minutes > 0),
  lock_at timestamptz(3) NOT NULL,
  -- The host's own lock or unlock, which outranks lock_at. Null until they use it.
  locked_by_host boolean,
  house_band_id uuid REFERENCES bands ON DELETE SET NULL,
  -- For a house band that is not on Roomtone.
  house_band_name text NOT NULL DEFAULT ''
);
CREATE INDEX ON open_mics (venue_id, starts_at, id);
CREATE INDEX ON open_mics (venue_id, ends_at);
CREATE INDEX ON open_mics (house_band_id, ends_at);

CREATE TABLE open_mic_signups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  open_mic_id uuid NOT NULL REFERENCES open_mics ON DELETE CASCADE,
  performer_name text NOT NULL,
  -- Null for a walk-in.
  email text,
  instrument text NOT NULL DEFAULT '',
  songs text[] NOT NULL CHECK (cardinality(songs) <= 3),
  with_house_band boolean NOT NULL,
  position integer NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'cancelled'))
);
CREATE INDEX ON open_mic_signups (open_mic_id, position);
