-- Lets an operator hash a driver's password in plain SQL.
CREATE EXTENSION IF NOT EXISTS pgcrypto;
--> statement-breakpoint
-- Spare room lets a position update stay on its page.
ALTER TABLE driver_status SET (fillfactor = 50);
--> statement-breakpoint
INSERT INTO tariffs (currency, base_fare, per_km, per_minute, out_of_zone_fee, minimum_fare)
VALUES ('UYU', 60, 35, 6, 50, 100);
--> statement-breakpoint
CREATE FUNCTION occupies_driver(status ride_status, unpaid_at timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
  SELECT status IN ('accepted', 'driver_arrived', 'in_progress', 'awaiting_payment') AND unpaid_at IS NULL
$$;
--> statement-breakpoint
CREATE FUNCTION mark_driver_busy() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE driver_status
  SET busy = occupies_driver(NEW.status, NEW.unpaid_at), last_ride_id = NEW.id
  WHERE driver_id = NEW.driver_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- An unpaid ride let its driver go long before it is settled, so settling it does not fire this.
CREATE TRIGGER rides_mark_driver_busy AFTER UPDATE ON rides FOR EACH ROW
WHEN (occupies_driver(OLD.status, OLD.unpaid_at) <> occupies_driver(NEW.status, NEW.unpaid_at))
EXECUTE FUNCTION mark_driver_busy();
--> statement-breakpoint
CREATE FUNCTION check_ride_is_paid() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  ride uuid;
BEGIN
  IF TG_TABLE_NAME = 'rides' THEN ride := NEW.id; ELSE ride := NEW.ride_id; END IF;
  IF EXISTS (
    SELECT FROM rides
    WHERE id = ride AND status = 'completed' AND final_fare <> (
      SELECT coalesce(sum(amount), 0) FROM payments WHERE ride_id = ride AND status = 'confirmed'
    )
  ) THEN
    RAISE check_violation USING CONSTRAINT = 'rides_completed_are_paid',
      MESSAGE = format('The confirmed payments of completed ride %s must add up to its fare', ride);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER rides_completed_are_paid AFTER INSERT OR UPDATE ON rides
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.status = 'completed')
EXECUTE FUNCTION check_ride_is_paid();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER payments_add_up_to_fare AFTER INSERT OR UPDATE ON payments
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.status = 'confirmed')
EXECUTE FUNCTION check_ride_is_paid();
--> statement-breakpoint
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING CONSTRAINT = TG_NAME, MESSAGE = TG_ARGV[0];
END $$;
--> statement-breakpoint
CREATE TRIGGER payments_confirmed_are_final BEFORE UPDATE OR DELETE ON payments FOR EACH ROW
WHEN (OLD.status = 'confirmed') EXECUTE FUNCTION refuse_change('A confirmed payment is final');
--> statement-breakpoint
CREATE TRIGGER rides_completed_are_final BEFORE UPDATE ON rides FOR EACH ROW
WHEN (OLD.status = 'completed' AND NEW.status <> 'completed')
EXECUTE FUNCTION refuse_change('A completed ride stays completed');
--> statement-breakpoint
CREATE TRIGGER vouchers_used_once BEFORE UPDATE ON vouchers FOR EACH ROW
WHEN (OLD.used_by_ride IS NOT NULL AND NEW.used_by_ride IS DISTINCT FROM OLD.used_by_ride)
EXECUTE FUNCTION refuse_change('A used voucher stays used');
