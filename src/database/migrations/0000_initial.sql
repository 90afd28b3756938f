CREATE TABLE `action` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`version` integer NOT NULL,
	`deletedAt` text,
	`syncState` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`assetId` text NOT NULL,
	`pointId` text,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`priority` text NOT NULL,
	`status` text NOT NULL,
	`assigneeId` text,
	`dueDate` text,
	`closingNote` text,
	`closedAt` text,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `action_site` ON `action` (`siteId`,`status`);--> statement-breakpoint
CREATE INDEX `action_asset` ON `action` (`assetId`);--> statement-breakpoint
CREATE TABLE `evidence` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`version` integer NOT NULL,
	`deletedAt` text,
	`syncState` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`actionId` text NOT NULL,
	`kind` text NOT NULL,
	`mediaKey` text,
	`readingId` text,
	`caption` text
);
--> statement-breakpoint
CREATE INDEX `evidence_action` ON `evidence` (`actionId`);--> statement-breakpoint
CREATE TABLE `member` (
	`id` text PRIMARY KEY NOT NULL,
	`displayName` text NOT NULL,
	`isActive` integer NOT NULL,
	`siteIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `node` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`version` integer NOT NULL,
	`deletedAt` text,
	`syncState` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`parentId` text,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`assetType` text,
	`criticality` integer,
	`rpm` real,
	`tagCode` text,
	`bearing` text
);
--> statement-breakpoint
CREATE INDEX `node_site` ON `node` (`siteId`);--> statement-breakpoint
CREATE TABLE `point` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`version` integer NOT NULL,
	`deletedAt` text,
	`syncState` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`assetId` text NOT NULL,
	`name` text NOT NULL,
	`technique` text NOT NULL,
	`axis` text NOT NULL,
	`unit` text NOT NULL,
	`warn` real,
	`alarm` real,
	`lowWarn` real,
	`lowAlarm` real,
	`adHoc` integer NOT NULL,
	`fmax` integer,
	`lines` integer,
	`rpm` real,
	`bearing` text,
	`locationNote` text,
	`baselineReadingId` text,
	`sortIndex` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `point_site` ON `point` (`siteId`);--> statement-breakpoint
CREATE INDEX `point_asset` ON `point` (`assetId`);--> statement-breakpoint
CREATE TABLE `reading` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`version` integer NOT NULL,
	`deletedAt` text,
	`syncState` text NOT NULL,
	`pointId` text NOT NULL,
	`userId` text NOT NULL,
	`routeRunId` text,
	`takenAt` text NOT NULL,
	`technique` text NOT NULL,
	`overall` real,
	`unit` text NOT NULL,
	`status` text NOT NULL,
	`offRoute` integer NOT NULL,
	`sensorId` text,
	`fmax` integer,
	`lines` integer,
	`sampleRate` integer,
	`waveformKey` text,
	`spectrumKey` text,
	`photoKey` text,
	`fields` text NOT NULL,
	`metrics` text,
	`qualityFlags` text NOT NULL,
	`exclusionReason` text,
	`assessedAt` text,
	`findings` text NOT NULL,
	`skippedChecks` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reading_point` ON `reading` (`pointId`,`takenAt`,`id`);--> statement-breakpoint
CREATE INDEX `reading_routeRun` ON `reading` (`routeRunId`);--> statement-breakpoint
CREATE TABLE `routeRun` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`version` integer NOT NULL,
	`deletedAt` text,
	`syncState` text NOT NULL,
	`routeId` text NOT NULL,
	`userId` text NOT NULL,
	`startedAt` text NOT NULL,
	`finishedAt` text,
	`pointIds` text NOT NULL,
	`skipped` text NOT NULL,
	`skipReasons` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `routeRun_route` ON `routeRun` (`routeId`,`finishedAt`);--> statement-breakpoint
CREATE INDEX `routeRun_user` ON `routeRun` (`userId`,`finishedAt`);--> statement-breakpoint
CREATE TABLE `route` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`version` integer NOT NULL,
	`deletedAt` text,
	`syncState` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`name` text NOT NULL,
	`pointIds` text NOT NULL,
	`intervalDays` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `site` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`version` integer NOT NULL,
	`deletedAt` text,
	`syncState` text NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` text NOT NULL,
	`name` text NOT NULL,
	`diagnosticsEnabled` integer NOT NULL,
	`alarmDefaults` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `accountState` (
	`id` integer PRIMARY KEY NOT NULL,
	`epoch` text NOT NULL,
	`lastSyncedAt` text
);
--> statement-breakpoint
CREATE TABLE `droppedEdit` (
	`mutationId` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`actionId` text NOT NULL,
	`changes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `mediaFile` (
	`key` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`kind` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`isUploaded` integer NOT NULL,
	`lastUsedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `serverCopy` (
	`recordId` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `siteCursor` (
	`siteId` text PRIMARY KEY NOT NULL,
	`syncCursor` text NOT NULL,
	`historyCursor` text,
	`isHistoryLoaded` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncQueue` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`mutationId` text NOT NULL,
	`siteId` text NOT NULL,
	`entity` text NOT NULL,
	`recordId` text NOT NULL,
	`operation` text NOT NULL,
	`path` text NOT NULL,
	`body` text,
	`media` text NOT NULL,
	`dependsOn` text NOT NULL,
	`state` text NOT NULL,
	`wasAttempted` integer DEFAULT false NOT NULL,
	`failureCount` integer DEFAULT 0 NOT NULL,
	`nextAttemptAt` text,
	`failure` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `syncQueue_record` ON `syncQueue` (`recordId`);--> statement-breakpoint
CREATE INDEX `syncQueue_state` ON `syncQueue` (`state`);