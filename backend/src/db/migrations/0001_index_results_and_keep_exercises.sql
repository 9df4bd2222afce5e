DROP INDEX "exercise_results_client_id_exercise_id_started_at_index";--> statement-breakpoint
DROP INDEX "personal_bests_client_id_exercise_id_metric_value_index";--> statement-breakpoint
ALTER TABLE "exercise_results" ADD COLUMN "max_weight" double precision;--> statement-breakpoint
ALTER TABLE "exercise_results" ADD COLUMN "max_reps" double precision;--> statement-breakpoint
ALTER TABLE "exercise_results" ADD COLUMN "max_volume" double precision;--> statement-breakpoint
UPDATE "exercise_results" SET "max_weight" = ("marks" -> 'max_weight')::float, "max_reps" = ("marks" -> 'max_reps')::float, "max_volume" = ("marks" -> 'max_volume')::float;--> statement-breakpoint
ALTER TABLE "exercise_results" ALTER COLUMN "max_weight" SET NOT NULL, ALTER COLUMN "max_reps" SET NOT NULL, ALTER COLUMN "max_volume" SET NOT NULL, DROP COLUMN "marks";--> statement-breakpoint
CREATE INDEX "messages_coach_id_index" ON "messages" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "exercise_results_in_order_index" ON "exercise_results" USING btree ("client_id","exercise_id","started_at","log_id","max_weight","max_reps","max_volume");--> statement-breakpoint
CREATE INDEX "personal_bests_standing_index" ON "personal_bests" USING btree ("client_id","exercise_id","metric","value","achieved_at","id");--> statement-breakpoint
WITH RECURSIVE used (client_id, id) AS (
	SELECT client_id, (entry ->> 'exerciseId')::uuid
	FROM (
		SELECT client_id, items FROM scheduled_workouts
		UNION ALL
		SELECT client_id, sets || planned FROM workout_logs
	) AS history, jsonb_array_elements(items) AS entry
	UNION
	SELECT client_id, easier_id FROM exercises JOIN used USING (id)
)
INSERT INTO kept_exercises (client_id, exercise_id)
SELECT client_id, id FROM used JOIN exercises USING (id)
ON CONFLICT DO NOTHING;--> statement-breakpoint
UPDATE exercises SET deletable = false WHERE id IN (SELECT exercise_id FROM kept_exercises);
