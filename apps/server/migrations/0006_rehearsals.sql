CREATE TABLE rehearsals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  band_id uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
  title text NOT NULL DEFAULT 'Rehearsal',
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  place text NOT NULL DEFAULT '',
  cancelled_at timestamptz(3),
  -- Of two files about one event, a calendar keeps the one with the higher number.
  revision integer NOT NULL DEFAULT 0,
  UNIQUE (band_id, id)
);
CREATE INDEX ON rehearsals (band_id, ends_at, id);

CREATE TABLE polls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  band_id uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
  title text NOT NULL,
  place text NOT NULL,
  deadline timestamptz(3) NOT NULL,
  -- When nothing is left to decide: the end of its last slot, or the moment one was confirmed.
  ends_at timestamptz(3) NOT NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON polls (band_id, ends_at, id);
CREATE INDEX ON polls (created_by);

CREATE TABLE poll_slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  poll_id uuid NOT NULL REFERENCES polls ON DELETE CASCADE,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  rehearsal_id uuid UNIQUE REFERENCES rehearsals ON DELETE CASCADE,
  UNIQUE (poll_id, starts_at, ends_at)
);
CREATE UNIQUE INDEX one_confirmed_slot ON poll_slots (poll_id) WHERE rehearsal_id IS NOT NULL;

-- Votes and days away belong to a membership, and go with it.
CREATE TABLE votes (
  slot_id uuid NOT NULL REFERENCES poll_slots ON DELETE CASCADE,
  user_id uuid NOT NULL,
  band_id uuid NOT NULL,
  value text NOT NULL CHECK (value IN ('yes', 'maybe', 'no')),
  PRIMARY KEY (slot_id, user_id),
  FOREIGN KEY (user_id, band_id) REFERENCES memberships (user_id, workspace_id) ON DELETE CASCADE
);
CREATE INDEX ON votes (band_id, user_id);

CREATE TABLE days_away (
  user_id uuid NOT NULL,
  band_id uuid NOT NULL,
  day date NOT NULL,
  PRIMARY KEY (user_id, band_id, day),
  FOREIGN KEY (user_id, band_id) REFERENCES memberships (user_id, workspace_id) ON DELETE CASCADE
);
