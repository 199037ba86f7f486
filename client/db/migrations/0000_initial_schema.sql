CREATE TABLE `import_notices` (
	`externalId` text PRIMARY KEY NOT NULL,
	`sourceId` text,
	`activityType` text NOT NULL,
	`start` text NOT NULL,
	`durationMin` real NOT NULL,
	`dismissed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`weightKg` real NOT NULL,
	`weightUnit` text NOT NULL,
	`weightEnteredAt` text NOT NULL,
	`birthYear` integer NOT NULL,
	`restingHr` integer NOT NULL,
	`restingHrSource` text NOT NULL,
	`maxHr` integer NOT NULL,
	`maxHrSource` text NOT NULL,
	`weekStart` integer NOT NULL,
	`disclaimerAcceptedAt` text NOT NULL,
	`onboarded` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`healthImport` integer NOT NULL,
	`notify` integer NOT NULL,
	`protocolOn` integer NOT NULL,
	`protocolSessionTarget` integer NOT NULL,
	`protocolZoneMinTarget` integer NOT NULL,
	`lastImportAnchor` text,
	`lastImportAt` text,
	`hrCorrectionPending` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `superseded_records` (
	`externalId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `workout_draft` (
	`id` integer PRIMARY KEY NOT NULL,
	`form` text NOT NULL,
	`savedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`externalId` text,
	`sourceId` text,
	`sourceName` text,
	`activityType` text NOT NULL,
	`start` text NOT NULL,
	`localDate` text NOT NULL,
	`durationMin` real NOT NULL,
	`hasActiveDuration` integer NOT NULL,
	`energyKcal` real,
	`activeEnergyKcal` real,
	`avgHr` integer,
	`peakHr` integer,
	`hrSampleCount` integer NOT NULL,
	`weightKg` real NOT NULL,
	`metOverride` real,
	`met` real NOT NULL,
	`metMethod` text NOT NULL,
	`metHours` real NOT NULL,
	`z4Min` real NOT NULL,
	`z5Min` real NOT NULL,
	`highIntensity` integer NOT NULL,
	`hidden` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `workouts_externalId_unique` ON `workouts` (`externalId`);--> statement-breakpoint
CREATE INDEX `workouts_localDate` ON `workouts` (`localDate`);--> statement-breakpoint
CREATE INDEX `workouts_source_createdAt` ON `workouts` (`source`,`createdAt`);--> statement-breakpoint
CREATE INDEX `workouts_startInstant` ON `workouts` (unixepoch("start"));