CREATE TYPE "public"."role" AS ENUM('passenger', 'driver');--> statement-breakpoint
CREATE TYPE "public"."meter_entry_type" AS ENUM('play', 'pause', 'fix', 'end');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('credit', 'debit', 'cash', 'voucher');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('pending', 'confirmed', 'failed');--> statement-breakpoint
CREATE TYPE "public"."channel" AS ENUM('mobile', 'web');--> statement-breakpoint
CREATE TYPE "public"."offer_status" AS ENUM('pending', 'accepted', 'rejected', 'expired');--> statement-breakpoint
CREATE TYPE "public"."ride_status" AS ENUM('searching', 'accepted', 'driver_arrived', 'in_progress', 'awaiting_payment', 'completed', 'cancelled', 'no_driver');--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" "role" NOT NULL,
	"email" text,
	"password_hash" text,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"rating_avg" numeric(3, 2),
	"rating_count" integer DEFAULT 0 NOT NULL,
	"push_token" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "profiles_can_sign_in" CHECK (deleted_at is not null or (email is not null and password_hash is not null)),
	CONSTRAINT "profiles_password_is_hashed" CHECK (password_hash like '$2_$%')
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "driver_status" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"online" boolean DEFAULT false NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"heading" double precision,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"busy" boolean DEFAULT false NOT NULL,
	"last_ride_id" uuid,
	"lat_band" integer GENERATED ALWAYS AS (floor(lat * 200)::integer) STORED,
	CONSTRAINT "driver_status_on_earth" CHECK (lat between -90 and 90 and lng between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"driver_id" uuid NOT NULL,
	"unit_number" text,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"plate" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"ride_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"sent_at" timestamp with time zone,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "meter_entries" (
	"ride_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"at" bigint NOT NULL,
	"type" "meter_entry_type" NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	CONSTRAINT "meter_entries_ride_id_seq_pk" PRIMARY KEY("ride_id","seq")
);
--> statement-breakpoint
CREATE TABLE "meter_segments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ride_id" uuid NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	CONSTRAINT "meter_segments_run_forwards" CHECK (ended_at >= started_at)
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" serial PRIMARY KEY NOT NULL,
	"center_lat" double precision NOT NULL,
	"center_lng" double precision NOT NULL,
	"gazetteer" "bytea" NOT NULL,
	"base_map" "bytea" NOT NULL,
	"imported_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "geozones" (
	"id" serial PRIMARY KEY NOT NULL,
	"polygon" jsonb NOT NULL,
	CONSTRAINT "geozones_is_polygon_or_multipolygon" CHECK (coalesce(jsonb_typeof(case polygon->>'type'
        when 'Polygon' then polygon#>'{coordinates,0,3,1}'
        when 'MultiPolygon' then polygon#>'{coordinates,0,0,3,1}' end) = 'number', false))
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text,
	CONSTRAINT "installation_one_row" CHECK (id)
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "tariffs" (
	"id" serial PRIMARY KEY NOT NULL,
	"currency" text NOT NULL,
	"base_fare" numeric(14, 2) NOT NULL,
	"per_km" numeric(14, 2) NOT NULL,
	"per_minute" numeric(14, 2) NOT NULL,
	"out_of_zone_fee" numeric(14, 2) NOT NULL,
	"minimum_fare" numeric(14, 2) NOT NULL,
	"road_factor" double precision DEFAULT 1.3 NOT NULL,
	"speed_kmh" double precision DEFAULT 25 NOT NULL,
	CONSTRAINT "tariffs_currency_is_three_capitals" CHECK (currency ~ '^[A-Z]{3}$'),
	CONSTRAINT "tariffs_amounts_from_0_to_a_million" CHECK (least(base_fare, per_km, per_minute, out_of_zone_fee, minimum_fare) >= 0
        and greatest(base_fare, per_km, per_minute, out_of_zone_fee, minimum_fare) <= 1000000),
	CONSTRAINT "tariffs_road_factor_from_1_to_3" CHECK (road_factor between 1 and 3),
	CONSTRAINT "tariffs_speed_from_5_to_150" CHECK (speed_kmh between 5 and 150)
);
--> statement-breakpoint
CREATE TABLE "local_checkouts" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"currency" text NOT NULL,
	"test_card" text NOT NULL,
	"decided_at" timestamp with time zone NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	"reversed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ride_id" uuid NOT NULL,
	"seq" integer DEFAULT 1 NOT NULL,
	"method" "payment_method" NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"status" "payment_status" NOT NULL,
	"provider_ref" text,
	"voucher_id" uuid,
	"at_desk" boolean DEFAULT false NOT NULL,
	"failure_reason" text,
	"checking" boolean DEFAULT false NOT NULL,
	"reversal_owed" boolean DEFAULT false NOT NULL,
	"follow_up_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"confirmed_at" timestamp with time zone,
	"reversed_at" timestamp with time zone,
	CONSTRAINT "payments_amount_positive" CHECK (amount > 0),
	CONSTRAINT "payments_voucher_named" CHECK ((method = 'voucher') = (voucher_id is not null)),
	CONSTRAINT "payments_confirmed_has_time" CHECK ((status = 'confirmed') = (confirmed_at is not null)),
	CONSTRAINT "payments_failed_has_reason" CHECK ((status = 'failed') = (failure_reason is not null)),
	CONSTRAINT "payments_only_failed_are_reversed" CHECK (status = 'failed' or (not reversal_owed and reversed_at is null))
);
--> statement-breakpoint
CREATE TABLE "voucher_refusals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ride_id" uuid NOT NULL,
	"passenger_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vouchers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"code_key" text GENERATED ALWAYS AS (upper(translate(code, ' -', '') collate "C")) STORED,
	"amount" numeric(14, 2) NOT NULL,
	"used_by_ride" uuid,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "vouchers_code" UNIQUE("code_key"),
	CONSTRAINT "vouchers_one_per_ride" UNIQUE("used_by_ride"),
	CONSTRAINT "vouchers_code_is_letters_and_digits" CHECK (code ~ '^[A-Za-z0-9][A-Za-z0-9 -]{0,63}$'),
	CONSTRAINT "vouchers_amount_positive" CHECK (amount > 0 and amount <> 'NaN')
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ride_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"status" "offer_status" DEFAULT 'pending' NOT NULL,
	"pickup_distance_m" integer NOT NULL,
	"sent_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "offers_once_per_ride_and_driver" UNIQUE("ride_id","driver_id")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ride_id" uuid NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"reason" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "ratings_one_per_direction" UNIQUE("from_id","ride_id"),
	CONSTRAINT "ratings_stars_from_1_to_5" CHECK (stars between 1 and 5),
	CONSTRAINT "ratings_reason_is_short" CHECK (char_length(reason) <= 500)
);
--> statement-breakpoint
CREATE TABLE "rides" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "rides_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1),
	"version" integer DEFAULT 1 NOT NULL,
	"status" "ride_status" NOT NULL,
	"channel" "channel" NOT NULL,
	"passenger_id" uuid NOT NULL,
	"driver_id" uuid,
	"vehicle_id" uuid,
	"origin_lat" double precision NOT NULL,
	"origin_lng" double precision NOT NULL,
	"origin_label" text NOT NULL,
	"tariff" jsonb NOT NULL,
	"est_distance_m" integer NOT NULL,
	"est_duration_s" integer NOT NULL,
	"est_fare" numeric(14, 2) NOT NULL,
	"pickup_eta_s" integer,
	"meter" jsonb,
	"meter_seq" integer DEFAULT 0 NOT NULL,
	"meter_heard_at" timestamp with time zone,
	"meter_sent_at" bigint,
	"metered_seconds" integer DEFAULT 0 NOT NULL,
	"metered_distance_m" integer DEFAULT 0 NOT NULL,
	"final_fare" numeric(14, 2),
	"original_fare" numeric(14, 2),
	"adjustment_reason" text,
	"cash_received" numeric(14, 2),
	"refund_due" numeric(14, 2) DEFAULT '0.00' NOT NULL,
	"refunded" numeric(14, 2) DEFAULT '0.00' NOT NULL,
	"requested_at" timestamp with time zone DEFAULT now() NOT NULL,
	"accepted_at" timestamp with time zone,
	"arrived_at" timestamp with time zone,
	"started_at" timestamp with time zone,
	"ended_at" timestamp with time zone,
	"completed_at" timestamp with time zone,
	"unpaid_at" timestamp with time zone,
	"cancelled_by" "role",
	"cancel_reason" text,
	"passenger_dismissed" boolean DEFAULT false NOT NULL,
	"driver_dismissed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "rides_accepted_has_driver" CHECK (status in ('searching', 'cancelled', 'no_driver') or (driver_id is not null and vehicle_id is not null)),
	CONSTRAINT "rides_ended_has_fare" CHECK ((status in ('awaiting_payment', 'completed')) = (final_fare is not null)),
	CONSTRAINT "rides_money_not_negative" CHECK (least(final_fare, refund_due, refunded) >= 0)
);
--> statement-breakpoint
CREATE TABLE "stops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ride_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"label" text NOT NULL,
	"outside_zone" boolean DEFAULT false NOT NULL,
	CONSTRAINT "stops_in_order" UNIQUE("ride_id","seq"),
	CONSTRAINT "stops_from_1_to_10" CHECK (seq between 1 and 10)
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_status" ADD CONSTRAINT "driver_status_driver_id_profiles_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_driver_id_profiles_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_entries" ADD CONSTRAINT "meter_entries_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_segments" ADD CONSTRAINT "meter_segments_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_voucher_id_vouchers_id_fk" FOREIGN KEY ("voucher_id") REFERENCES "public"."vouchers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voucher_refusals" ADD CONSTRAINT "voucher_refusals_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voucher_refusals" ADD CONSTRAINT "voucher_refusals_passenger_id_profiles_id_fk" FOREIGN KEY ("passenger_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vouchers" ADD CONSTRAINT "vouchers_used_by_ride_rides_id_fk" FOREIGN KEY ("used_by_ride") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_driver_id_profiles_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_from_id_profiles_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_to_id_profiles_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_passenger_id_profiles_id_fk" FOREIGN KEY ("passenger_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_driver_id_profiles_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."profiles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stops" ADD CONSTRAINT "stops_ride_id_rides_id_fk" FOREIGN KEY ("ride_id") REFERENCES "public"."rides"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_email" ON "profiles" USING btree (lower(btrim("email")));--> statement-breakpoint
CREATE INDEX "sessions_profile" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "driver_status_band" ON "driver_status" USING btree ("lat_band");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_one_active_per_driver" ON "vehicles" USING btree ("driver_id") WHERE active;--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("profile_id","created_at") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "messages_unsent" ON "messages" USING btree ("created_at") WHERE sent_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "messages_one_confirmation_per_ride" ON "messages" USING btree ("ride_id") WHERE type = 'payment.confirmed';--> statement-breakpoint
CREATE INDEX "meter_segments_of_ride" ON "meter_segments" USING btree ("ride_id");--> statement-breakpoint
CREATE INDEX "payments_of_ride" ON "payments" USING btree ("ride_id");--> statement-breakpoint
CREATE INDEX "payments_to_follow_up" ON "payments" USING btree ("follow_up_at") WHERE follow_up_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_pending_per_ride" ON "payments" USING btree ("ride_id") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_use_per_voucher" ON "payments" USING btree ("voucher_id") WHERE voucher_id is not null;--> statement-breakpoint
CREATE INDEX "voucher_refusals_recent" ON "voucher_refusals" USING btree ("passenger_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_pending_per_driver" ON "offers" USING btree ("driver_id") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "offers_one_live_per_ride" ON "offers" USING btree ("ride_id") WHERE status in ('pending', 'accepted');--> statement-breakpoint
CREATE INDEX "ratings_received" ON "ratings" USING btree ("to_id","stars");--> statement-breakpoint
CREATE INDEX "rides_of_passenger" ON "rides" USING btree ("passenger_id","number");--> statement-breakpoint
CREATE INDEX "rides_of_driver" ON "rides" USING btree ("driver_id","number") WHERE driver_id is not null;--> statement-breakpoint
CREATE INDEX "rides_searching" ON "rides" USING btree ("number") WHERE status = 'searching';--> statement-breakpoint
CREATE INDEX "rides_owing_refund" ON "rides" USING btree ("number") WHERE refund_due > 0;--> statement-breakpoint
CREATE UNIQUE INDEX "rides_one_unfinished_per_passenger" ON "rides" USING btree ("passenger_id") WHERE status not in ('completed', 'cancelled', 'no_driver');--> statement-breakpoint
CREATE UNIQUE INDEX "rides_one_active_per_driver" ON "rides" USING btree ("driver_id") WHERE status in ('accepted', 'driver_arrived', 'in_progress', 'awaiting_payment') and unpaid_at is null;