-- A gig is run by a venue, or by a band at a venue that it typed in. With neither, its venue was deleted.
CREATE TABLE gigs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_id uuid REFERENCES venues ON DELETE SET NULL,
  own_band_id uuid REFERENCES bands ON DELETE CASCADE,
  venue_name text NOT NULL,
  address text NOT NULL DEFAULT '',
  time_zone text NOT NULL,
  date date NOT NULL,
  doors_at time,
  status text NOT NULL CHECK (status IN ('hold', 'confirmed', 'cancelled', 'played')),
  share_token text UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (venue_id IS NULL OR own_band_id IS NULL),
  UNIQUE (id, date)
);
CREATE UNIQUE INDEX one_gig_a_night ON gigs (venue_id, date) WHERE status <> 'cancelled';
CREATE INDEX ON gigs (venue_id, date, id);
CREATE INDEX ON gigs (own_band_id);
CREATE INDEX ON gigs (date) WHERE status = 'confirmed';

-- The bill, headliner first. An act with no band is not on Roomtone.
CREATE TABLE gig_acts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  gig_id uuid NOT NULL,
  -- Here so that one index pages a band's gigs.
  gig_date date NOT NULL,
  band_id uuid REFERENCES bands ON DELETE SET NULL,
  name text NOT NULL,
  contact_email text,
  position integer NOT NULL,
  set_minutes integer CHECK (set_minutes > 0),
  FOREIGN KEY (gig_id, gig_date) REFERENCES gigs (id, date) ON UPDATE CASCADE ON DELETE CASCADE,
  UNIQUE (gig_id, band_id)
);
CREATE INDEX ON gig_acts (band_id, gig_date, gig_id);

-- Gigs hold their own copy of each name, so that one side's history outlives the other side.
CREATE FUNCTION full_address(venue venues) RETURNS text LANGUAGE sql IMMUTABLE
  AS $$ SELECT concat_ws(', ', nullif(venue.address, ''), venue.city) $$;

CREATE FUNCTION copy_venue_to_gigs() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE gigs SET venue_name = NEW.name, address = full_address(NEW), time_zone = NEW.time_zone
  WHERE venue_id = NEW.id
    AND (venue_name, address, time_zone) <> (NEW.name, full_address(NEW), NEW.time_zone);
  RETURN NULL;
END $$;
CREATE TRIGGER copy_to_gigs AFTER UPDATE OF name, address, city, time_zone ON venues
  FOR EACH ROW EXECUTE FUNCTION copy_venue_to_gigs();

CREATE FUNCTION copy_band_to_bills() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE gig_acts SET name = NEW.name WHERE band_id = NEW.id AND name <> NEW.name;
  RETURN NULL;
END $$;
CREATE TRIGGER copy_to_bills AFTER UPDATE OF name ON bands
  FOR EACH ROW EXECUTE FUNCTION copy_band_to_bills();

CREATE TABLE advances (
  act_id uuid PRIMARY KEY REFERENCES gig_acts ON DELETE CASCADE,
  band_id uuid REFERENCES bands ON DELETE CASCADE,
  run_of_show text NOT NULL DEFAULT '',
  bio text NOT NULL DEFAULT '',
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  stage_plot_id uuid REFERENCES media ON DELETE SET NULL,
  sent_at timestamptz(3),
  -- What has changed since it was last sent.
  changed_parts text[] NOT NULL DEFAULT '{}',
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON advances (band_id, updated_at);
CREATE INDEX ON advances (stage_plot_id);

CREATE TABLE guests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  act_id uuid NOT NULL REFERENCES advances ON DELETE CASCADE,
  name text NOT NULL,
  plus_ones integer NOT NULL DEFAULT 0 CHECK (plus_ones >= 0)
);
CREATE INDEX ON guests (act_id);

CREATE TABLE gig_comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  gig_id uuid NOT NULL REFERENCES gigs ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  -- The name of the band or venue that the author spoke for.
  side text NOT NULL,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON gig_comments (gig_id, number);
CREATE INDEX ON gig_comments (author_id);

CREATE TABLE gig_set_lists (
  act_id uuid NOT NULL REFERENCES gig_acts ON DELETE CASCADE,
  set_list_id uuid NOT NULL REFERENCES set_lists ON DELETE CASCADE,
  -- Whether its Main songs are among the performances yet.
  recorded boolean NOT NULL DEFAULT false,
  attached_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (act_id, set_list_id)
);
CREATE INDEX ON gig_set_lists (set_list_id);

-- Counts only while its gig is played, so that cancelling one by mistake loses nothing.
CREATE TABLE performances (
  song_id uuid NOT NULL REFERENCES songs ON DELETE CASCADE,
  act_id uuid NOT NULL REFERENCES gig_acts ON DELETE CASCADE,
  -- The set lists that held the song that night. They may since have been changed or deleted.
  set_list_ids uuid[] NOT NULL,
  PRIMARY KEY (song_id, act_id)
);
CREATE INDEX ON performances (act_id);
