CREATE TABLE `deleted_workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`deletedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_gaps` (
	`startDate` text PRIMARY KEY NOT NULL,
	`endDate` text
);
--> statement-breakpoint
CREATE TABLE `week_breaks` (
	`midweekDate` text PRIMARY KEY NOT NULL,
	`reason` text,
	`userEditedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weekly_targets` (
	`midweekDate` text PRIMARY KEY NOT NULL,
	`metHours` real,
	`userEditedAt` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `import_notices` ADD `elapsedMinutes` real;--> statement-breakpoint
ALTER TABLE `profile` ADD `trackingStartDate` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `isNotifyChosen` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `isBackfillSummarized` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `lastReconciliationAt` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `importFailingSince` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `silenceHintDismissedAt` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `startingLevelMetH` real;--> statement-breakpoint
ALTER TABLE `settings` ADD `lastBackupAt` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `backupReminderDismissedAt` text;--> statement-breakpoint
ALTER TABLE `workout_draft` ADD `workoutId` text;--> statement-breakpoint
ALTER TABLE `workouts` ADD `userEditedAt` text;--> statement-breakpoint
ALTER TABLE `workouts` ADD `weightEnteredAt` text;--> statement-breakpoint
ALTER TABLE `workouts` ADD `sourceActivityType` text;--> statement-breakpoint
ALTER TABLE `workouts` ADD `isVigorous` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `workouts` ADD `hasFutureEnd` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `workouts` ADD `isDeletedAtSource` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `workouts` ADD `energyChoice` text;--> statement-breakpoint
ALTER TABLE `workouts` ADD `countChoice` text;--> statement-breakpoint
ALTER TABLE `workouts` ADD `isEnergyIgnored` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `workouts` ADD `recordFault` text;--> statement-breakpoint
UPDATE `import_notices` SET `dismissed` = true WHERE EXISTS (SELECT 1 FROM `workouts` WHERE `source` = 'manual' AND abs(unixepoch(`workouts`.`start`) - unixepoch(`import_notices`.`start`)) <= 60);--> statement-breakpoint
UPDATE `settings` SET `isNotifyChosen` = `notify` OR `lastImportAt` IS NOT NULL OR `lastImportAnchor` IS NOT NULL;--> statement-breakpoint
UPDATE `workouts` SET `userEditedAt` = `updatedAt` WHERE `source` = 'manual' OR `hidden` OR `metOverride` IS NOT NULL;--> statement-breakpoint
UPDATE `workouts` SET `weightEnteredAt` = (SELECT `profile`.`weightEnteredAt` FROM `profile` WHERE `profile`.`weightKg` = `workouts`.`weightKg` AND `profile`.`weightEnteredAt` <= `workouts`.`createdAt`);
