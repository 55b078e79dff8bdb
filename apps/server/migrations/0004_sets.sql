CREATE TABLE set_lists (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  band_id uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
  name text NOT NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (band_id, id)
);

CREATE TABLE set_items (
  set_list_id uuid NOT NULL REFERENCES set_lists ON DELETE CASCADE,
  song_id uuid NOT NULL REFERENCES songs ON DELETE CASCADE,
  section text NOT NULL CHECK (section IN ('main', 'maybe')),
  position integer NOT NULL,
  transpose_steps integer NOT NULL DEFAULT 0 CHECK (transpose_steps BETWEEN -11 AND 11),
  PRIMARY KEY (set_list_id, song_id)
);
CREATE INDEX ON set_items (song_id);
