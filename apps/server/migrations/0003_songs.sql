CREATE TABLE songs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  band_id uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  -- The title without letter case or accents, so that the server and the app sort alike.
  sort_title text COLLATE "C" NOT NULL DEFAULT '',
  artist text,
  body text NOT NULL DEFAULT '' CHECK (char_length(body) <= 20000),
  detected_key text,
  key_override text,
  bpm integer,
  duration_sec integer,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (band_id, id)
);
CREATE INDEX ON songs (band_id, sort_title, id);
