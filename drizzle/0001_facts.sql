ALTER TABLE `sample` RENAME COLUMN `distanceM` TO `podDistanceM`;
--> statement-breakpoint
ALTER TABLE `sample` RENAME COLUMN `speedMps` TO `podSpeedMps`;
--> statement-breakpoint
ALTER TABLE `sample` RENAME COLUMN `strideCm` TO `podStrideCm`;
--> statement-breakpoint
ALTER TABLE `workout` RENAME COLUMN `maxHr` TO `peakHr`;
--> statement-breakpoint
ALTER TABLE `workout` RENAME COLUMN `endedAt` TO `stoppedAt`;
--> statement-breakpoint
ALTER TABLE `workout` RENAME COLUMN `activeMs` TO `recordedMs`;
--> statement-breakpoint
ALTER TABLE `workout` RENAME COLUMN `zoneMs` TO `recordedZoneMs`;
--> statement-breakpoint
ALTER TABLE `workout` ADD `podPausedM` real;
--> statement-breakpoint
ALTER TABLE `workout` ADD `events` text DEFAULT '[]' NOT NULL;
--> statement-breakpoint
ALTER TABLE `workout` ADD `factorChange` text;
--> statement-breakpoint
ALTER TABLE `workout` ADD `isTrimmed` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `workout` ADD `isBackedUp` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `workout` ADD `cacheVersion` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `workout` ADD `endedAt` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `workout` ADD `activeMs` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `workout` ADD `zoneMs` text DEFAULT '[0,0,0,0,0]' NOT NULL;
--> statement-breakpoint
ALTER TABLE `workout` ADD `unmeasuredM` real DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `workout` ADD `movedUntilMs` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `workout` ADD `matchBasis` text;
--> statement-breakpoint
ALTER TABLE `workout` ADD `description` text;
--> statement-breakpoint
-- Format 1 noted only whether the belt moved in a pause, and not how far.
UPDATE `workout` SET
	`endedAt` = `stoppedAt`,
	`activeMs` = `recordedMs`,
	`zoneMs` = `recordedZoneMs`,
	`podPausedM` = CASE WHEN `movedWhilePaused` THEN NULL ELSE 0 END;
--> statement-breakpoint
ALTER TABLE `workout` DROP COLUMN `movedWhilePaused`;
--> statement-breakpoint
-- A default name was stored as text in one language. It is now empty, and follows the language.
UPDATE `workout` SET `name` = '' WHERE EXISTS (
	SELECT 1 FROM (
		SELECT substr(d, 9) + 0 AS day, '$[' || (substr(d, 6, 2) - 1) || ']' AS month, substr(d, 1, 4) + 0 AS year
		FROM (SELECT date(`startedAt` / 1000 + `utcOffsetMin` * 60, 'unixepoch') AS d)
	) WHERE `name` IN (
		'Treadmill run ' || day || ' ' || json_extract('["Jan","Feb","Mar","Apr","May","Jun","Jul","Aug","Sep","Oct","Nov","Dec"]', month) || ' ' || year,
		'วิ่งลู่ ' || day || ' ' || json_extract('["ม.ค.","ก.พ.","มี.ค.","เม.ย.","พ.ค.","มิ.ย.","ก.ค.","ส.ค.","ก.ย.","ต.ค.","พ.ย.","ธ.ค."]', month) || ' ' || (year + 543)
	)
);
--> statement-breakpoint
CREATE INDEX `workout_by_backup` ON `workout` (`isBackedUp`,`isDemo`,`isFinished`);
--> statement-breakpoint
CREATE TABLE `form_points` (
	`workoutId` text PRIMARY KEY NOT NULL,
	`points` text NOT NULL,
	FOREIGN KEY (`workoutId`) REFERENCES `workout`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
DROP TABLE `pace_band`;
