-- Addressed to an e-mail, which may have no account yet. Accepting one turns it into a membership.
CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  band_id uuid REFERENCES bands ON DELETE CASCADE,
  venue_id uuid REFERENCES venues ON DELETE CASCADE,
  workspace_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(band_id, venue_id)) STORED,
  email text NOT NULL CHECK (email = lower(email)),
  role text NOT NULL,
  invited_by uuid REFERENCES users ON DELETE SET NULL,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (workspace_id, email),
  CHECK (
    (venue_id IS NULL AND role IN ('admin', 'member')) OR (band_id IS NULL AND role IN ('owner', 'staff'))
  )
);
CREATE INDEX ON invites (email);
CREATE INDEX ON invites (band_id);
CREATE INDEX ON invites (venue_id);
CREATE INDEX ON invites (invited_by);

CREATE TABLE feedback (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON feedback (user_id);
CREATE INDEX ON feedback (created_at);
