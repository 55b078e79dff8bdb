-- Both are trusted extensions, which a database's owner may install.
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- A point on the unit sphere. Straight lines between such points sort as distances over the ground do.
-- No coordinates give a point far outside it, which sorts last.
CREATE FUNCTION globe_point(lat float8, lng float8) RETURNS cube IMMUTABLE PARALLEL SAFE
  RETURN cube(
    CASE WHEN lat IS NULL THEN '{9, 9, 9}' ELSE ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)] END
  );

ALTER TABLE venues
  ADD website text NOT NULL DEFAULT '',
  ADD description text NOT NULL DEFAULT '',
  ADD photo_id uuid REFERENCES media ON DELETE SET NULL,
  ADD lat float8 CHECK (lat BETWEEN -90 AND 90),
  ADD lng float8 CHECK (lng BETWEEN -180 AND 180),
  ADD CHECK ((lat IS NULL) = (lng IS NULL)),
  ADD place cube NOT NULL GENERATED ALWAYS AS (globe_point(lat, lng)) STORED,
  -- The name, and the name with the city, without letter case or accents.
  ADD sort_name text COLLATE "C" NOT NULL DEFAULT '',
  ADD search_text text NOT NULL DEFAULT '',
  ADD directory_status text NOT NULL DEFAULT 'draft'
    CHECK (directory_status IN ('draft', 'submitted', 'live', 'claimed')),
  ADD rejection text NOT NULL DEFAULT '',
  ADD min_lead_days integer NOT NULL DEFAULT 7 CHECK (min_lead_days >= 0),
  ADD max_lead_days integer NOT NULL DEFAULT 180,
  ADD CHECK (max_lead_days >= min_lead_days),
  ADD target_per_week integer NOT NULL DEFAULT 3 CHECK (target_per_week BETWEEN 1 AND 7),
  ADD closed_weekdays integer[] NOT NULL DEFAULT '{}' CHECK (closed_weekdays <@ '{0, 1, 2, 3, 4, 5, 6}');

CREATE INDEX ON venues (photo_id);
CREATE INDEX ON venues (sort_name, id) WHERE directory_status IN ('live', 'claimed');
CREATE INDEX ON venues USING gist (place) WHERE directory_status IN ('live', 'claimed');
CREATE INDEX ON venues USING gin (search_text gin_trgm_ops) WITH (fastupdate = off)
  WHERE directory_status IN ('live', 'claimed');

-- A venue's bid to take over an unclaimed listing.
CREATE TABLE listing_claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_id uuid NOT NULL UNIQUE REFERENCES venues ON DELETE CASCADE,
  listing_id uuid NOT NULL REFERENCES venues ON DELETE CASCADE,
  email text NOT NULL,
  note text NOT NULL,
  status text NOT NULL CHECK (status IN ('mailed', 'in_review', 'rejected')),
  token_hash text UNIQUE CHECK ((token_hash IS NOT NULL) = (status = 'mailed')),
  rejection text NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON listing_claims (listing_id);

-- A single date, opened or closed whatever its weekday says.
CREATE TABLE venue_nights (
  venue_id uuid NOT NULL REFERENCES venues ON DELETE CASCADE,
  day date NOT NULL,
  closed boolean NOT NULL,
  PRIMARY KEY (venue_id, day)
);

CREATE TABLE booking_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  venue_id uuid NOT NULL REFERENCES venues ON DELETE CASCADE,
  band_id uuid REFERENCES bands ON DELETE CASCADE,
  set_list_id uuid REFERENCES set_lists ON DELETE SET NULL,
  guest_name text,
  guest_email text,
  links text[] NOT NULL DEFAULT '{}',
  message text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'partly_approved', 'declined', 'withdrawn')),
  note text NOT NULL DEFAULT '',
  reviewed_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(band_id, guest_name) = 1 AND num_nonnulls(band_id, guest_email) = 1)
);
CREATE INDEX ON booking_requests (venue_id, created_at, id);
CREATE INDEX ON booking_requests (venue_id, created_at, id) WHERE status = 'pending';
CREATE INDEX ON booking_requests (band_id, created_at, id);
CREATE INDEX ON booking_requests (set_list_id);
CREATE INDEX ON booking_requests (reviewed_by);

CREATE TABLE requested_dates (
  request_id uuid NOT NULL REFERENCES booking_requests ON DELETE CASCADE,
  day date NOT NULL,
  approved boolean NOT NULL DEFAULT false,
  gig_id uuid REFERENCES gigs ON DELETE SET NULL,
  PRIMARY KEY (request_id, day)
);
CREATE INDEX ON requested_dates (gig_id);
