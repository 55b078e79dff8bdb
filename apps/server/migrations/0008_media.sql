-- A picture of one band or venue. Its files are named after its id.
CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  band_id uuid REFERENCES bands ON DELETE CASCADE,
  venue_id uuid REFERENCES venues ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(band_id, venue_id) = 1)
);
CREATE INDEX ON media (band_id);
CREATE INDEX ON media (venue_id);
