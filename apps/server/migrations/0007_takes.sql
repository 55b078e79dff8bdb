-- An uploaded original, never altered, and the one MP3 made from it.
CREATE TABLE recordings (
  id uuid PRIMARY KEY,
  band_id uuid NOT NULL REFERENCES bands ON DELETE CASCADE,
  storage_name uuid NOT NULL UNIQUE,
  source jsonb NOT NULL,
  recorded_at timestamptz(3) NOT NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'processing' CHECK (status IN ('processing', 'ready', 'failed')),
  failure text CHECK ((failure IS NOT NULL) = (status = 'failed')),
  attempts integer NOT NULL DEFAULT 0,
  claimed_until timestamptz(3) NOT NULL DEFAULT 'epoch',
  duration_sec double precision CHECK ((duration_sec IS NOT NULL) = (status = 'ready')),
  mp3 jsonb,
  levels bytea,
  UNIQUE (band_id, id)
);
CREATE INDEX ON recordings (created_by);

CREATE TABLE takes (
  id uuid PRIMARY KEY,
  band_id uuid NOT NULL,
  recording_id uuid NOT NULL,
  song_id uuid,
  rehearsal_id uuid,
  name text NOT NULL DEFAULT '',
  starred boolean NOT NULL DEFAULT false,
  session_date date NOT NULL,
  recorded_at timestamptz(3) NOT NULL,
  start_sec double precision NOT NULL CHECK (start_sec >= 0),
  -- Null for "to the end", until the recording's length is known.
  end_sec double precision CHECK (end_sec > start_sec),
  waveform bytea NOT NULL DEFAULT '',
  deleted_at timestamptz(3),
  FOREIGN KEY (band_id, recording_id) REFERENCES recordings (band_id, id) ON DELETE CASCADE,
  FOREIGN KEY (band_id, song_id) REFERENCES songs (band_id, id) ON DELETE SET NULL (song_id),
  FOREIGN KEY (band_id, rehearsal_id) REFERENCES rehearsals (band_id, id) ON DELETE SET NULL (rehearsal_id)
);
CREATE INDEX ON takes (band_id, session_date) WHERE deleted_at IS NULL;
CREATE INDEX ON takes (band_id, session_date) WHERE deleted_at IS NULL AND starred;
CREATE INDEX ON takes (song_id, session_date);
CREATE INDEX ON takes (recording_id);
CREATE INDEX ON takes (rehearsal_id);

-- A note belongs to a moment of the recording, so it stays there however the takes are cut.
CREATE TABLE notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recording_id uuid NOT NULL REFERENCES recordings ON DELETE CASCADE,
  at_sec double precision NOT NULL CHECK (at_sec >= 0),
  text text NOT NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON notes (recording_id, at_sec);
CREATE INDEX ON notes (author_id);
