CREATE TABLE `analysis` (
	`id` text PRIMARY KEY NOT NULL,
	`bite_id` text,
	`image_uri` text NOT NULL,
	`label` text NOT NULL,
	`confidence` real NOT NULL,
	`model_version` text NOT NULL,
	`at` text NOT NULL,
	FOREIGN KEY (`bite_id`) REFERENCES `bite`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "label_enum" CHECK("label" in ('adult_tick', 'nymph', 'engorged_tick', 'not_tick', 'uncertain')),
	CONSTRAINT "confidence_range" CHECK("confidence" between 0 and 1)
);
--> statement-breakpoint
CREATE INDEX `analysis_bite_id` ON `analysis` (`bite_id`);--> statement-breakpoint
CREATE TABLE `bite` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text,
	`bitten_at` text NOT NULL,
	`is_bite_time_unknown` integer NOT NULL,
	`removed_at` text,
	`body_site` text NOT NULL,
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
	CONSTRAINT "body_site_enum" CHECK("body_site" in ('head', 'neck', 'arm', 'armpit', 'torso', 'groin', 'leg', 'knee-back', 'other')),
	CONSTRAINT "removal_method_enum" CHECK("removal_method" in ('tweezers', 'card', 'loop', 'fingers', 'unknown')),
	CONSTRAINT "risk_status_enum" CHECK("risk_status" in ('risk', 'no_risk', 'outside', 'unknown')),
	CONSTRAINT "current_level_enum" CHECK("current_level" in ('green', 'yellow', 'red')),
	CONSTRAINT "lat_range" CHECK("lat" between -90 and 90),
	CONSTRAINT "lon_range" CHECK("lon" between -180 and 180),
	CONSTRAINT "note_length" CHECK(length("note") between 0 and 2000),
	CONSTRAINT "removed_at_order" CHECK("removed_at" >= "bitten_at")
);
--> statement-breakpoint
CREATE INDEX `bite_bitten_at` ON `bite` (`bitten_at`);--> statement-breakpoint
CREATE INDEX `bite_person_id` ON `bite` (`person_id`);--> statement-breakpoint
CREATE TABLE `check_in` (
	`id` text PRIMARY KEY NOT NULL,
	`bite_id` text NOT NULL,
	`at` text NOT NULL,
	`level` text NOT NULL,
	`note` text NOT NULL,
	`from_reminder` integer NOT NULL,
	FOREIGN KEY (`bite_id`) REFERENCES `bite`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "level_enum" CHECK("level" in ('green', 'yellow', 'red')),
	CONSTRAINT "note_length" CHECK(length("note") between 0 and 2000)
);
--> statement-breakpoint
CREATE INDEX `check_in_bite_id_at` ON `check_in` (`bite_id`,`at`);--> statement-breakpoint
CREATE TABLE `person` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "name_length" CHECK(length("name") between 1 and 40)
);
--> statement-breakpoint
CREATE TABLE `photo` (
	`id` text PRIMARY KEY NOT NULL,
	`bite_id` text NOT NULL,
	`check_in_id` text,
	`file_uri` text NOT NULL,
	`taken_at` text NOT NULL,
	`inverted` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	FOREIGN KEY (`bite_id`) REFERENCES `bite`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`check_in_id`) REFERENCES `check_in`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photo_bite_id_taken_at` ON `photo` (`bite_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `photo_check_in_id` ON `photo` (`check_in_id`) WHERE "check_in_id" is not null;--> statement-breakpoint
CREATE TABLE `reminder` (
	`id` text PRIMARY KEY NOT NULL,
	`bite_id` text NOT NULL,
	`due_at` text NOT NULL,
	`day_offset` integer NOT NULL,
	`status` text NOT NULL,
	`notification_id` text NOT NULL,
	FOREIGN KEY (`bite_id`) REFERENCES `bite`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "status_enum" CHECK("status" in ('scheduled', 'done', 'skipped', 'cancelled'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reminder_bite_id_day_offset` ON `reminder` (`bite_id`,`day_offset`);--> statement-breakpoint
CREATE INDEX `reminder_status_due_at` ON `reminder` (`status`,`due_at`,`notification_id`);--> statement-breakpoint
CREATE TABLE `setting` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `symptom_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`check_in_id` text NOT NULL,
	`code` text NOT NULL,
	`severity` integer NOT NULL,
	`rash_diameter_cm` real,
	`other_text` text,
	FOREIGN KEY (`check_in_id`) REFERENCES `check_in`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "code_enum" CHECK("code" in ('redness', 'swelling', 'expanding_rash', 'fever', 'headache', 'fatigue', 'joint_pain', 'muscle_ache', 'stiff_neck', 'facial_weakness', 'other')),
	CONSTRAINT "severity_range" CHECK("severity" between 1 and 3),
	CONSTRAINT "rash_diameter_cm_range" CHECK("rash_diameter_cm" between 0 and 100)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `symptom_entry_check_in_id_code` ON `symptom_entry` (`check_in_id`,`code`);