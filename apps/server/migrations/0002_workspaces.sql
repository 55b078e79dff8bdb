CREATE TABLE bands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  time_zone text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE venues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  city text NOT NULL,
  address text NOT NULL DEFAULT '',
  capacity integer CHECK (capacity > 0),
  time_zone text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE VIEW workspaces AS
  SELECT id, 'band' AS kind, name, time_zone FROM bands
  UNION ALL
  SELECT id, 'venue' AS kind, name, time_zone FROM venues;

-- A row here is access. Someone who is only invited has none.
CREATE TABLE memberships (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  band_id uuid REFERENCES bands ON DELETE CASCADE,
  venue_id uuid REFERENCES venues ON DELETE CASCADE,
  workspace_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(band_id, venue_id)) STORED,
  role text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, workspace_id),
  CHECK (
    (venue_id IS NULL AND role IN ('admin', 'member')) OR (band_id IS NULL AND role IN ('owner', 'staff'))
  )
);
CREATE INDEX ON memberships (workspace_id);
