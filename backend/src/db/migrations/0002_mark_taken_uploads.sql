ALTER TABLE "uploads" ADD COLUMN "taken" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "uploads_untaken_index" ON "uploads" USING btree ("created_at") WHERE not taken;--> statement-breakpoint
UPDATE uploads SET taken = true WHERE '/media/' || id IN (
	SELECT path FROM photos
	UNION ALL SELECT photo_path FROM meals
	UNION ALL SELECT image_path FROM messages
	UNION ALL SELECT video_path FROM exercises
);
