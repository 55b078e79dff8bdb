CREATE TABLE rehearsals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  band_id uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  place text NOT NULL DEFAULT '',
  cancelled_at timestamptz(3),
  UNIQUE (band_id, id)
);
CREATE INDEX ON rehearsals (band_id, ends_at);
