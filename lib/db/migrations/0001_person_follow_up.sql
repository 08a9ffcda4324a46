-- Rebuilds each table that gains a required column. Format 1 times take the phone's UTC offset at
-- their instant, and each check-in becomes its own group.
CREATE TABLE `doctor_visit` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text,
	`at` text NOT NULL,
	`at_offset` integer NOT NULL,
	`note` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`person_id`) REFERENCES `person`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "note_length" CHECK(length("note") between 0 and 2000)
);
--> statement-breakpoint
CREATE TABLE `__new_person` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`birth_date` text,
	`tbe_vaccination` text,
	`last_dose_year` integer,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "name_length" CHECK(length("name") between 1 and 40),
	CONSTRAINT "tbe_vaccination_enum" CHECK("tbe_vaccination" in ('none', 'incomplete', 'complete'))
);
--> statement-breakpoint
INSERT INTO `__new_person` SELECT
	`id`,
	`name`,
	NULL AS `birth_date`,
	NULL AS `tbe_vaccination`,
	NULL AS `last_dose_year`,
	`created_at`,
	`created_at` AS `updated_at`
FROM `person` ORDER BY rowid;
--> statement-breakpoint
DROP TABLE `person`;
--> statement-breakpoint
ALTER TABLE `__new_person` RENAME TO `person`;
--> statement-breakpoint
CREATE TABLE `__new_bite` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text,
	`time_basis` text NOT NULL,
	`bitten_at` text NOT NULL,
	`bitten_at_offset` integer NOT NULL,
	`removed_at` text,
	`removed_at_offset` integer,
	`body_site` text NOT NULL,
	`body_side` text,
	`body_pin` text,
	`body_site_text` text,
	`removal_method` text NOT NULL,
	`tick_intact` integer,
	`lat` real,
	`lon` real,
	`place_text` text,
	`risk_district_id` text,
	`risk_status` text NOT NULL,
	`risk_dataset_year` integer,
	`note` text NOT NULL,
	`current_level` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`person_id`) REFERENCES `person`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "time_basis_enum" CHECK("time_basis" in ('found', 'bitten', 'noticed')),
	CONSTRAINT "body_site_enum" CHECK("body_site" in ('head', 'neck', 'arm', 'armpit', 'torso', 'groin', 'leg', 'knee-back', 'other')),
	CONSTRAINT "body_side_enum" CHECK("body_side" in ('left', 'right')),
	CONSTRAINT "removal_method_enum" CHECK("removal_method" in ('tweezers', 'card', 'loop', 'pliers', 'hook', 'thread', 'fingers', 'unknown')),
	CONSTRAINT "risk_status_enum" CHECK("risk_status" in ('risk', 'no_risk', 'outside', 'unknown')),
	CONSTRAINT "current_level_enum" CHECK("current_level" in ('green', 'yellow', 'red')),
	CONSTRAINT "lat_range" CHECK("lat" between -90 and 90),
	CONSTRAINT "lon_range" CHECK("lon" between -180 and 180),
	CONSTRAINT "note_length" CHECK(length("note") between 0 and 2000),
	CONSTRAINT "removed_at_order" CHECK("removed_at" >= "bitten_at")
);
--> statement-breakpoint
INSERT INTO `__new_bite` SELECT
	`id`,
	`person_id`,
	iif(`is_bite_time_unknown`, 'found', 'bitten') AS `time_basis`,
	`bitten_at`,
	(strftime('%s', `bitten_at`, 'localtime') - strftime('%s', `bitten_at`)) / 60 AS `bitten_at_offset`,
	`removed_at`,
	(strftime('%s', `removed_at`, 'localtime') - strftime('%s', `removed_at`)) / 60 AS `removed_at_offset`,
	`body_site`,
	NULL AS `body_side`,
	NULL AS `body_pin`,
	`body_site_text`,
	`removal_method`,
	`tick_intact`,
	`lat`,
	`lon`,
	`place_text`,
	`risk_district_id`,
	`risk_status`,
	`risk_dataset_year`,
	`note`,
	`current_level`,
	`created_at`,
	`updated_at`
FROM `bite` ORDER BY rowid;
--> statement-breakpoint
DROP TABLE `bite`;
--> statement-breakpoint
ALTER TABLE `__new_bite` RENAME TO `bite`;
--> statement-breakpoint
CREATE INDEX `bite_bitten_at` ON `bite` (`bitten_at`);
--> statement-breakpoint
CREATE INDEX `bite_person_id` ON `bite` (`person_id`);
--> statement-breakpoint
CREATE TABLE `__new_check_in` (
	`id` text PRIMARY KEY NOT NULL,
	`bite_id` text NOT NULL,
	`group_id` text NOT NULL,
	`at` text NOT NULL,
	`at_offset` integer NOT NULL,
	`level` text NOT NULL,
	`note` text NOT NULL,
	`from_reminder` integer NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`bite_id`) REFERENCES `bite`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "level_enum" CHECK("level" in ('green', 'yellow', 'red')),
	CONSTRAINT "note_length" CHECK(length("note") between 0 and 2000)
);
--> statement-breakpoint
INSERT INTO `__new_check_in` SELECT
	`id`,
	`bite_id`,
	`id` AS `group_id`,
	`at`,
	(strftime('%s', `at`, 'localtime') - strftime('%s', `at`)) / 60 AS `at_offset`,
	`level`,
	`note`,
	`from_reminder`,
	(SELECT `updated_at` FROM `bite` WHERE `bite`.`id` = `bite_id`) AS `updated_at`
FROM `check_in` ORDER BY rowid;
--> statement-breakpoint
DROP TABLE `check_in`;
--> statement-breakpoint
ALTER TABLE `__new_check_in` RENAME TO `check_in`;
--> statement-breakpoint
CREATE INDEX `check_in_bite_id_at` ON `check_in` (`bite_id`,`at`);
--> statement-breakpoint
CREATE INDEX `check_in_group_id` ON `check_in` (`group_id`);
--> statement-breakpoint
CREATE INDEX `check_in_at` ON `check_in` (`at`);
--> statement-breakpoint
CREATE TABLE `__new_symptom_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`check_in_id` text NOT NULL,
	`code` text NOT NULL,
	`severity` integer NOT NULL,
	`rash_diameter_cm` real,
	`temperature_celsius` real,
	`other_text` text,
	FOREIGN KEY (`check_in_id`) REFERENCES `check_in`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "code_enum" CHECK("code" in ('redness', 'expanding_rash', 'swelling', 'fever', 'headache', 'fatigue', 'joint_pain', 'muscle_ache', 'stiff_neck', 'facial_weakness', 'other')),
	CONSTRAINT "severity_range" CHECK("severity" between 1 and 3),
	CONSTRAINT "rash_diameter_cm_range" CHECK("rash_diameter_cm" between 0 and 100),
	CONSTRAINT "temperature_celsius_range" CHECK("temperature_celsius" between 34 and 43)
);
--> statement-breakpoint
INSERT INTO `__new_symptom_entry` SELECT
	`id`,
	`check_in_id`,
	`code`,
	`severity`,
	`rash_diameter_cm`,
	NULL AS `temperature_celsius`,
	`other_text`
FROM `symptom_entry` ORDER BY rowid;
--> statement-breakpoint
DROP TABLE `symptom_entry`;
--> statement-breakpoint
ALTER TABLE `__new_symptom_entry` RENAME TO `symptom_entry`;
--> statement-breakpoint
CREATE UNIQUE INDEX `symptom_entry_check_in_id_code` ON `symptom_entry` (`check_in_id`,`code`);
--> statement-breakpoint
CREATE TABLE `__new_photo` (
	`id` text PRIMARY KEY NOT NULL,
	`bite_id` text NOT NULL,
	`check_in_id` text,
	`file_uri` text NOT NULL,
	`taken_at` text NOT NULL,
	`taken_at_offset` integer NOT NULL,
	`has_capture_time` integer NOT NULL,
	`inverted` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	FOREIGN KEY (`bite_id`) REFERENCES `bite`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`check_in_id`) REFERENCES `check_in`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_photo` SELECT
	`id`,
	`bite_id`,
	`check_in_id`,
	`file_uri`,
	`taken_at`,
	(strftime('%s', `taken_at`, 'localtime') - strftime('%s', `taken_at`)) / 60 AS `taken_at_offset`,
	1 AS `has_capture_time`,
	`inverted`,
	`width`,
	`height`
FROM `photo` ORDER BY rowid;
--> statement-breakpoint
DROP TABLE `photo`;
--> statement-breakpoint
ALTER TABLE `__new_photo` RENAME TO `photo`;
--> statement-breakpoint
CREATE INDEX `photo_bite_id_taken_at` ON `photo` (`bite_id`,`taken_at`);
--> statement-breakpoint
CREATE INDEX `photo_check_in_id` ON `photo` (`check_in_id`) WHERE "check_in_id" is not null;
--> statement-breakpoint
CREATE TABLE `__new_analysis` (
	`id` text PRIMARY KEY NOT NULL,
	`bite_id` text,
	`image_uri` text NOT NULL,
	`label` text NOT NULL,
	`confidence` real NOT NULL,
	`model_version` text NOT NULL,
	`is_size_answered` integer NOT NULL,
	`at` text NOT NULL,
	`at_offset` integer NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`bite_id`) REFERENCES `bite`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "label_enum" CHECK("label" in ('adult_tick', 'nymph', 'engorged_tick', 'not_tick', 'uncertain')),
	CONSTRAINT "confidence_range" CHECK("confidence" between 0 and 1)
);
--> statement-breakpoint
INSERT INTO `__new_analysis` SELECT
	`id`,
	`bite_id`,
	`image_uri`,
	`label`,
	`confidence`,
	`model_version`,
	0 AS `is_size_answered`,
	`at`,
	(strftime('%s', `at`, 'localtime') - strftime('%s', `at`)) / 60 AS `at_offset`,
	`at` AS `updated_at`
FROM `analysis` ORDER BY rowid;
--> statement-breakpoint
DROP TABLE `analysis`;
--> statement-breakpoint
ALTER TABLE `__new_analysis` RENAME TO `analysis`;
--> statement-breakpoint
CREATE INDEX `analysis_bite_id` ON `analysis` (`bite_id`);
