CREATE TABLE set_lists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  band_id uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  -- Null while the set is not shared. A token is never used again.
  share_token text UNIQUE,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (band_id, id)
);
CREATE INDEX ON set_lists (band_id, updated_at, id);

CREATE TABLE set_items (
  set_list_id uuid NOT NULL REFERENCES set_lists ON DELETE CASCADE,
  song_id uuid NOT NULL REFERENCES songs ON DELETE CASCADE,
  section text NOT NULL CHECK (section IN ('main', 'maybe')),
  position integer NOT NULL,
  transpose_steps integer NOT NULL DEFAULT 0 CHECK (transpose_steps BETWEEN -11 AND 11),
  PRIMARY KEY (set_list_id, song_id)
);
CREATE INDEX ON set_items (song_id);

-- A song or set list as it was before a save replaced it unseen.
CREATE TABLE overwritten_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  band_id uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
  song_id uuid REFERENCES songs ON DELETE CASCADE,
  set_list_id uuid REFERENCES set_lists ON DELETE CASCADE,
  record jsonb NOT NULL,
  overwritten_by uuid REFERENCES users ON DELETE SET NULL,
  overwritten_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(song_id, set_list_id) = 1)
);
CREATE INDEX ON overwritten_versions (band_id);
CREATE INDEX ON overwritten_versions (song_id);
CREATE INDEX ON overwritten_versions (set_list_id);
CREATE INDEX ON overwritten_versions (overwritten_by);
