CREATE TABLE "attempts" (
	"subject" text NOT NULL,
	"kind" text NOT NULL,
	"made_at" timestamp (3) with time zone[] NOT NULL,
	CONSTRAINT "attempts_subject_kind_pk" PRIMARY KEY("subject","kind")
);
--> statement-breakpoint
CREATE TABLE "mailed_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"link_hash" text,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text,
	"email" text NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"display_name" text,
	"birth_year" integer,
	"height_cm" double precision,
	"units" text DEFAULT 'metric' NOT NULL,
	"goal" text,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"health_note" text,
	"workout_reminder_time" time DEFAULT '18:00',
	"coach_id" uuid,
	"joined_coach_at" timestamp (3) with time zone,
	"invite_code" text,
	"push_token" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_id" uuid,
	"detail" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"coach_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"image_path" text,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_stats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"date" date NOT NULL,
	"steps" integer,
	"sleep_min" integer,
	"source" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"status" text DEFAULT 'connected' NOT NULL,
	"last_sync_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "import_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"metric" text NOT NULL,
	"start_value" double precision NOT NULL,
	"target_value" double precision NOT NULL,
	"title" text,
	"unit" text,
	"current_value" double precision,
	"start_date" date NOT NULL,
	"due_date" date,
	"status" text DEFAULT 'active' NOT NULL,
	"achieved_on" date,
	"celebrated_on" date,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "habit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"habit_id" uuid NOT NULL,
	"date" date NOT NULL,
	"value" integer NOT NULL,
	"done" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "habits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"target_count" integer,
	"unit" text,
	"days" integer[] NOT NULL,
	"reminder_time" time,
	"active" boolean DEFAULT true NOT NULL,
	"start_date" date NOT NULL,
	"schedules" jsonb NOT NULL,
	"settled_through" date,
	"settled_streak" integer DEFAULT 0 NOT NULL,
	"settled_longest" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exercises" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"coach_id" uuid,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"cues" text DEFAULT '' NOT NULL,
	"video_path" text,
	"demonstration" text,
	"load_kind" text DEFAULT 'single' NOT NULL,
	"easier_id" uuid,
	"archived" boolean DEFAULT false NOT NULL,
	"deletable" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kept_exercises" (
	"client_id" uuid NOT NULL,
	"exercise_id" uuid NOT NULL,
	CONSTRAINT "kept_exercises_client_id_exercise_id_pk" PRIMARY KEY("client_id","exercise_id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"coach_id" uuid NOT NULL,
	"title" text NOT NULL,
	"weeks" integer NOT NULL,
	"workouts" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "measurements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"date" date NOT NULL,
	"site" text NOT NULL,
	"value" double precision NOT NULL,
	"recorded_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"source" text DEFAULT 'app' NOT NULL,
	"provider" text,
	"external_id" text
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"taken" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"date" date NOT NULL,
	"time" time,
	"slot" text NOT NULL,
	"name" text NOT NULL,
	"kcal" integer NOT NULL,
	"protein_g" double precision,
	"carbs_g" double precision,
	"fat_g" double precision,
	"photo_path" text,
	"note" text,
	"source" text DEFAULT 'app' NOT NULL,
	"provider" text,
	"external_id" text
);
--> statement-breakpoint
CREATE TABLE "nutrition_targets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"kcal" integer NOT NULL,
	"protein_g" double precision NOT NULL,
	"carbs_g" double precision NOT NULL,
	"fat_g" double precision NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"date" date NOT NULL,
	"view" text NOT NULL,
	"path" text NOT NULL,
	"only_me" boolean DEFAULT false NOT NULL,
	"alignment" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"plan_id" uuid,
	"title" text NOT NULL,
	"weeks" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"paused_on" date,
	"pauses" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scheduled_workouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"assignment_id" uuid NOT NULL,
	"plan_workout_id" uuid NOT NULL,
	"week" integer NOT NULL,
	"day_of_week" integer NOT NULL,
	"date" date NOT NULL,
	"title" text NOT NULL,
	"items" jsonb NOT NULL,
	"tailored" boolean DEFAULT false NOT NULL,
	"reminder_time" time,
	"reminder_off" boolean DEFAULT false NOT NULL,
	"state" text DEFAULT 'scheduled' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exercise_results" (
	"log_id" uuid NOT NULL,
	"exercise_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"max_weight" double precision NOT NULL,
	"max_reps" double precision NOT NULL,
	"max_volume" double precision NOT NULL,
	CONSTRAINT "exercise_results_log_id_exercise_id_pk" PRIMARY KEY("log_id","exercise_id")
);
--> statement-breakpoint
CREATE TABLE "personal_bests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"exercise_id" uuid NOT NULL,
	"log_id" uuid NOT NULL,
	"metric" text NOT NULL,
	"value" double precision NOT NULL,
	"previous_value" double precision,
	"achieved_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workout_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"scheduled_workout_id" uuid,
	"date" date NOT NULL,
	"title" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"sets" jsonb NOT NULL,
	"planned" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"effort" integer,
	"pain" boolean DEFAULT false NOT NULL,
	"pain_seen_at" timestamp (3) with time zone,
	"note" text,
	"source" text DEFAULT 'app' NOT NULL,
	"provider" text,
	"external_id" text
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_users_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_stats" ADD CONSTRAINT "daily_stats_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_links" ADD CONSTRAINT "device_links_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_ledger" ADD CONSTRAINT "import_ledger_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_entries" ADD CONSTRAINT "habit_entries_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habit_entries" ADD CONSTRAINT "habit_entries_habit_id_habits_id_fk" FOREIGN KEY ("habit_id") REFERENCES "public"."habits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "habits" ADD CONSTRAINT "habits_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercises" ADD CONSTRAINT "exercises_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercises" ADD CONSTRAINT "exercises_easier_id_exercises_id_fk" FOREIGN KEY ("easier_id") REFERENCES "public"."exercises"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_exercises" ADD CONSTRAINT "kept_exercises_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_exercises" ADD CONSTRAINT "kept_exercises_exercise_id_exercises_id_fk" FOREIGN KEY ("exercise_id") REFERENCES "public"."exercises"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurements" ADD CONSTRAINT "measurements_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meals" ADD CONSTRAINT "meals_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nutrition_targets" ADD CONSTRAINT "nutrition_targets_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scheduled_workouts" ADD CONSTRAINT "scheduled_workouts_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scheduled_workouts" ADD CONSTRAINT "scheduled_workouts_assignment_id_assignments_id_fk" FOREIGN KEY ("assignment_id") REFERENCES "public"."assignments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_results" ADD CONSTRAINT "exercise_results_log_id_workout_logs_id_fk" FOREIGN KEY ("log_id") REFERENCES "public"."workout_logs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_results" ADD CONSTRAINT "exercise_results_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_bests" ADD CONSTRAINT "personal_bests_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_bests" ADD CONSTRAINT "personal_bests_log_id_workout_logs_id_fk" FOREIGN KEY ("log_id") REFERENCES "public"."workout_logs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_logs" ADD CONSTRAINT "workout_logs_client_id_users_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "mailed_codes_email_index" ON "mailed_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "mailed_codes_link_hash_index" ON "mailed_codes" USING btree ("link_hash");--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_token_hash_index" ON "sign_ins" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "sign_ins_previous_token_hash_index" ON "sign_ins" USING btree ("previous_token_hash");--> statement-breakpoint
CREATE INDEX "users_coach_id_index" ON "users" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "badges_client_id_earned_at_index" ON "badges" USING btree ("client_id","earned_at");--> statement-breakpoint
CREATE INDEX "badges_milestones_index" ON "badges" USING btree ("client_id","earned_at") WHERE kind <> 'personal_best';--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_coach_id_sent_at_index" ON "messages" USING btree ("thread_id","coach_id","sent_at");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("thread_id","coach_id","sender_id") WHERE "messages"."read_at" is null;--> statement-breakpoint
CREATE INDEX "messages_coach_id_index" ON "messages" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "messages_image_path_index" ON "messages" USING btree ("image_path");--> statement-breakpoint
CREATE UNIQUE INDEX "daily_stats_client_id_date_source_index" ON "daily_stats" USING btree ("client_id","date","source");--> statement-breakpoint
CREATE UNIQUE INDEX "device_links_client_id_provider_index" ON "device_links" USING btree ("client_id","provider");--> statement-breakpoint
CREATE INDEX "import_ledger_client_id_index" ON "import_ledger" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "goals_client_id_created_at_index" ON "goals" USING btree ("client_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "habit_entries_habit_id_date_index" ON "habit_entries" USING btree ("habit_id","date");--> statement-breakpoint
CREATE INDEX "habit_entries_client_id_date_index" ON "habit_entries" USING btree ("client_id","date");--> statement-breakpoint
CREATE INDEX "habits_client_id_index" ON "habits" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "exercises_coach_id_index" ON "exercises" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "exercises_video_path_index" ON "exercises" USING btree ("video_path");--> statement-breakpoint
CREATE INDEX "exercises_easier_id_index" ON "exercises" USING btree ("easier_id");--> statement-breakpoint
CREATE INDEX "kept_exercises_exercise_id_index" ON "kept_exercises" USING btree ("exercise_id");--> statement-breakpoint
CREATE INDEX "plans_coach_id_index" ON "plans" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "measurements_client_id_site_date_index" ON "measurements" USING btree ("client_id","site","date");--> statement-breakpoint
CREATE INDEX "measurements_client_id_date_index" ON "measurements" USING btree ("client_id","date");--> statement-breakpoint
CREATE INDEX "uploads_owner_id_index" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "uploads_untaken_index" ON "uploads" USING btree ("created_at") WHERE not taken;--> statement-breakpoint
CREATE INDEX "meals_client_id_date_index" ON "meals" USING btree ("client_id","date");--> statement-breakpoint
CREATE INDEX "meals_photo_path_index" ON "meals" USING btree ("photo_path");--> statement-breakpoint
CREATE INDEX "nutrition_targets_client_id_start_date_index" ON "nutrition_targets" USING btree ("client_id","start_date");--> statement-breakpoint
CREATE UNIQUE INDEX "photos_client_id_date_view_index" ON "photos" USING btree ("client_id","date","view");--> statement-breakpoint
CREATE INDEX "photos_path_index" ON "photos" USING btree ("path");--> statement-breakpoint
CREATE INDEX "assignments_client_id_start_date_index" ON "assignments" USING btree ("client_id","start_date");--> statement-breakpoint
CREATE INDEX "assignments_plan_id_index" ON "assignments" USING btree ("plan_id");--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_one_live_per_client" ON "assignments" USING btree ("client_id") WHERE status <> 'done';--> statement-breakpoint
CREATE INDEX "scheduled_workouts_client_id_date_index" ON "scheduled_workouts" USING btree ("client_id","date");--> statement-breakpoint
CREATE INDEX "scheduled_workouts_assignment_id_index" ON "scheduled_workouts" USING btree ("assignment_id");--> statement-breakpoint
CREATE INDEX "exercise_results_in_order_index" ON "exercise_results" USING btree ("client_id","exercise_id","started_at","log_id","max_weight","max_reps","max_volume");--> statement-breakpoint
CREATE INDEX "personal_bests_client_id_achieved_at_index" ON "personal_bests" USING btree ("client_id","achieved_at");--> statement-breakpoint
CREATE INDEX "personal_bests_standing_index" ON "personal_bests" USING btree ("client_id","exercise_id","metric","value","achieved_at","id");--> statement-breakpoint
CREATE INDEX "personal_bests_log_id_index" ON "personal_bests" USING btree ("log_id");--> statement-breakpoint
CREATE INDEX "workout_logs_client_id_date_index" ON "workout_logs" USING btree ("client_id","date");--> statement-breakpoint
CREATE INDEX "workout_logs_client_id_started_at_id_index" ON "workout_logs" USING btree ("client_id","started_at","id");--> statement-breakpoint
CREATE INDEX "workout_logs_scheduled_workout_id_index" ON "workout_logs" USING btree ("scheduled_workout_id");--> statement-breakpoint
CREATE INDEX "workout_logs_unseen_pain_index" ON "workout_logs" USING btree ("client_id") WHERE pain and pain_seen_at is null;