CREATE TABLE payout_accounts (
  venue_id uuid PRIMARY KEY REFERENCES venues ON DELETE CASCADE,
  account_id text NOT NULL UNIQUE,
  status text NOT NULL CHECK (status IN ('incomplete', 'pending', 'active', 'rejected', 'disconnected'))
);

-- Whatever changes a show's tiers or orders locks its row here first.
CREATE TABLE ticket_pages (
  gig_id uuid PRIMARY KEY REFERENCES gigs ON DELETE CASCADE,
  slug text NOT NULL UNIQUE,
  fee_mode text NOT NULL CHECK (fee_mode IN ('absorb', 'pass')),
  published boolean NOT NULL
);

CREATE TABLE ticket_tiers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  gig_id uuid NOT NULL REFERENCES ticket_pages ON DELETE CASCADE,
  position integer NOT NULL,
  name text NOT NULL,
  price_cents integer NOT NULL CHECK (price_cents >= 100),
  -- Zero for a removed tier, which stays for the sake of its old orders.
  quantity integer NOT NULL,
  sold integer NOT NULL DEFAULT 0 CHECK (sold >= 0),
  held integer NOT NULL DEFAULT 0 CHECK (held >= 0),
  CONSTRAINT no_seat_twice CHECK (sold + held <= quantity)
);
CREATE INDEX ON ticket_tiers (gig_id);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  gig_id uuid NOT NULL REFERENCES ticket_pages ON DELETE CASCADE,
  tier_id uuid NOT NULL REFERENCES ticket_tiers ON DELETE CASCADE,
  -- The token opens the buyer's page; the code is read out at the door.
  token text NOT NULL UNIQUE,
  code text NOT NULL,
  buyer_name text NOT NULL,
  buyer_email text NOT NULL,
  -- A hash that tells a buyer who starts again from a stranger who types their address.
  buyer_key text NOT NULL,
  search_text text COLLATE "C" NOT NULL,
  quantity integer NOT NULL CHECK (quantity > 0),
  price_cents integer NOT NULL,
  amount_cents integer NOT NULL,
  card_fee_cents integer NOT NULL,
  platform_fee_cents integer NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid', 'refunded', 'failed')),
  seats text NOT NULL DEFAULT 'held' CHECK (seats IN ('held', 'sold', 'none')),
  held_until timestamptz(3) NOT NULL,
  account_id text NOT NULL,
  payment_id text UNIQUE,
  payment_secret text,
  processing boolean NOT NULL DEFAULT false,
  decline text,
  paid_at timestamptz(3),
  refunded_cents integer NOT NULL DEFAULT 0 CHECK (refunded_cents BETWEEN 0 AND amount_cents),
  -- Null for a refund that the venue made in its own Stripe dashboard.
  refund_reason text CHECK (refund_reason IN ('cancelled', 'no_seats', 'requested')),
  refund_state text CHECK (refund_state IN ('queued', 'failed')),
  refund_attempt integer NOT NULL DEFAULT 0,
  refund_problem text,
  refund_announced boolean NOT NULL DEFAULT false,
  UNIQUE (gig_id, code),
  CHECK ((status IN ('paid', 'refunded')) = (paid_at IS NOT NULL)),
  CHECK ((status = 'refunded') = (refunded_cents = amount_cents)),
  CHECK (seats <> 'sold' OR status = 'paid')
);
CREATE INDEX ON orders (tier_id);
CREATE INDEX ON orders (gig_id, held_until) WHERE seats = 'held';
CREATE INDEX ON orders (gig_id, paid_at, id) WHERE paid_at IS NOT NULL;
CREATE INDEX ON orders (gig_id, left(search_text, 60), id) WHERE paid_at IS NOT NULL;

CREATE FUNCTION count_seats() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  was text := coalesce(OLD.seats, 'none');
BEGIN
  UPDATE ticket_tiers SET
    held = held + NEW.quantity * ((NEW.seats = 'held')::int - (was = 'held')::int),
    sold = sold + NEW.quantity * ((NEW.seats = 'sold')::int - (was = 'sold')::int)
  WHERE id = NEW.tier_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_seats AFTER INSERT OR UPDATE OF seats ON orders
  FOR EACH ROW EXECUTE FUNCTION count_seats();

-- The webhooks that have been acted on.
CREATE TABLE payment_events (
  id text PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE
);
CREATE INDEX ON payment_events (order_id);

CREATE TABLE check_ins (
  gig_id uuid NOT NULL REFERENCES gigs ON DELETE CASCADE,
  -- An order or a guest.
  entry_id uuid NOT NULL,
  checked_in_at timestamptz(3) NOT NULL,
  uses integer NOT NULL DEFAULT 1,
  PRIMARY KEY (gig_id, entry_id)
);
