CREATE TABLE `analysis` (
	`workoutId` text PRIMARY KEY NOT NULL,
	`figures` text NOT NULL,
	FOREIGN KEY (`workoutId`) REFERENCES `workout`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `pace_band` (
	`workoutId` text NOT NULL,
	`units` text NOT NULL,
	`fromPace` integer NOT NULL,
	`startedAt` integer NOT NULL,
	`isDemo` integer NOT NULL,
	`gctMs` real,
	`legSwingMs` real,
	PRIMARY KEY(`workoutId`, `units`, `fromPace`),
	FOREIGN KEY (`workoutId`) REFERENCES `workout`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `pace_band_by_start` ON `pace_band` (`units`,`fromPace`,`startedAt`);--> statement-breakpoint
CREATE TABLE `sample` (
	`workoutId` text NOT NULL,
	`tMs` integer NOT NULL,
	`distanceM` real NOT NULL,
	`unmeasuredMs` integer NOT NULL,
	`speedMps` real,
	`cadenceSpm` integer,
	`hr` integer,
	`strideCm` real,
	`gctMs` integer,
	`strike` text,
	`legSwingMs` integer,
	PRIMARY KEY(`workoutId`, `tMs`),
	FOREIGN KEY (`workoutId`) REFERENCES `workout`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `workout` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`startedAt` integer NOT NULL,
	`utcOffsetMin` integer NOT NULL,
	`endedAt` integer NOT NULL,
	`isFinished` integer DEFAULT false NOT NULL,
	`isDemo` integer NOT NULL,
	`zoneSetup` text NOT NULL,
	`podId` text NOT NULL,
	`podFactor` real NOT NULL,
	`activeMs` integer NOT NULL,
	`podDistanceM` real NOT NULL,
	`podUnmeasuredMs` integer NOT NULL,
	`zoneMs` text NOT NULL,
	`movedWhilePaused` integer NOT NULL,
	`treadmillDistanceM` real,
	`distanceM` real DEFAULT 0 NOT NULL,
	`unmeasuredMs` integer DEFAULT 0 NOT NULL,
	`avgSpeedMps` real DEFAULT 0 NOT NULL,
	`avgCadenceSpm` real,
	`avgHr` real,
	`maxHr` integer,
	`avgStrideCm` real,
	`avgGctMs` real,
	`footStrike` text,
	`avgLegSwingMs` real
);
--> statement-breakpoint
CREATE INDEX `workout_by_start` ON `workout` (`isFinished`,`startedAt`,`id`);
