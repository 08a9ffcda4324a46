import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
  type CheckBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import {
  ANALYSIS_LABELS,
  BODY_SIDES,
  BODY_SITES,
  LEVELS,
  REMINDER_STATUSES,
  REMOVAL_METHODS,
  RISK_STATUSES,
  SYMPTOM_CODES,
  TIME_BASES,
  VACCINATION_STATUSES,
  type BodyPin,
  type Severity,
} from '@/lib/domain/entities';
import {
  MAX_NOTE_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_RASH_DIAMETER_CM,
  MAX_TEMPERATURE_CELSIUS,
  MIN_TEMPERATURE_CELSIUS,
} from '@/lib/domain/limits';

function checkEnum(column: SQLiteColumn): CheckBuilder {
  const literals = (column.enumValues ?? []).map((value) => `'${value}'`).join(', ');
  return check(`${column.name}_enum`, sql.raw(`"${column.name}" in (${literals})`));
}

function checkRange(column: SQLiteColumn, min: number, max: number): CheckBuilder {
  return check(`${column.name}_range`, sql.raw(`"${column.name}" between ${min} and ${max}`));
}

function checkLength(column: SQLiteColumn, min: number, max: number): CheckBuilder {
  return check(
    `${column.name}_length`,
    sql.raw(`length("${column.name}") between ${min} and ${max}`),
  );
}

export const personTable = sqliteTable(
  'person',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    birthDate: text('birth_date'),
    tbeVaccination: text('tbe_vaccination', { enum: VACCINATION_STATUSES }),
    lastDoseYear: integer('last_dose_year'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [checkLength(table.name, 1, MAX_PERSON_NAME_LENGTH), checkEnum(table.tbeVaccination)],
);

export const doctorVisitTable = sqliteTable(
  'doctor_visit',
  {
    id: text('id').primaryKey(),
    personId: text('person_id').references(() => personTable.id),
    at: text('at').notNull(),
    atOffset: integer('at_offset').notNull(),
    note: text('note').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [checkLength(table.note, 0, MAX_NOTE_LENGTH)],
);

export const biteTable = sqliteTable(
  'bite',
  {
    id: text('id').primaryKey(),
    personId: text('person_id').references(() => personTable.id),
    timeBasis: text('time_basis', { enum: TIME_BASES }).notNull(),
    bittenAt: text('bitten_at').notNull(),
    bittenAtOffset: integer('bitten_at_offset').notNull(),
    removedAt: text('removed_at'),
    removedAtOffset: integer('removed_at_offset'),
    bodySite: text('body_site', { enum: BODY_SITES }).notNull(),
    bodySide: text('body_side', { enum: BODY_SIDES }),
    bodyPin: text('body_pin', { mode: 'json' }).$type<BodyPin>(),
    bodySiteText: text('body_site_text'),
    removalMethod: text('removal_method', { enum: REMOVAL_METHODS }).notNull(),
    tickIntact: integer('tick_intact', { mode: 'boolean' }),
    lat: real('lat'),
    lon: real('lon'),
    placeText: text('place_text'),
    riskDistrictId: text('risk_district_id'),
    riskStatus: text('risk_status', { enum: RISK_STATUSES }).notNull(),
    riskDatasetYear: integer('risk_dataset_year'),
    note: text('note').notNull(),
    currentLevel: text('current_level', { enum: LEVELS }).notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    index('bite_bitten_at').on(table.bittenAt),
    index('bite_person_id').on(table.personId),
    checkEnum(table.timeBasis),
    checkEnum(table.bodySite),
    checkEnum(table.bodySide),
    checkEnum(table.removalMethod),
    checkEnum(table.riskStatus),
    checkEnum(table.currentLevel),
    checkRange(table.lat, -90, 90),
    checkRange(table.lon, -180, 180),
    checkLength(table.note, 0, MAX_NOTE_LENGTH),
    check('removed_at_order', sql`"removed_at" >= "bitten_at"`),
  ],
);

export const checkInTable = sqliteTable(
  'check_in',
  {
    id: text('id').primaryKey(),
    biteId: text('bite_id')
      .notNull()
      .references(() => biteTable.id, { onDelete: 'cascade' }),
    groupId: text('group_id').notNull(),
    at: text('at').notNull(),
    atOffset: integer('at_offset').notNull(),
    level: text('level', { enum: LEVELS }).notNull(),
    note: text('note').notNull(),
    fromReminder: integer('from_reminder', { mode: 'boolean' }).notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    index('check_in_bite_id_at').on(table.biteId, table.at),
    index('check_in_group_id').on(table.groupId),
    index('check_in_at').on(table.at),
    checkEnum(table.level),
    checkLength(table.note, 0, MAX_NOTE_LENGTH),
  ],
);

export const symptomEntryTable = sqliteTable(
  'symptom_entry',
  {
    id: text('id').primaryKey(),
    checkInId: text('check_in_id')
      .notNull()
      .references(() => checkInTable.id, { onDelete: 'cascade' }),
    code: text('code', { enum: SYMPTOM_CODES }).notNull(),
    severity: integer('severity').$type<Severity>().notNull(),
    rashDiameterCm: real('rash_diameter_cm'),
    temperatureCelsius: real('temperature_celsius'),
    otherText: text('other_text'),
  },
  (table) => [
    uniqueIndex('symptom_entry_check_in_id_code').on(table.checkInId, table.code),
    checkEnum(table.code),
    checkRange(table.severity, 1, 3),
    checkRange(table.rashDiameterCm, 0, MAX_RASH_DIAMETER_CM),
    checkRange(table.temperatureCelsius, MIN_TEMPERATURE_CELSIUS, MAX_TEMPERATURE_CELSIUS),
  ],
);

export const photoTable = sqliteTable(
  'photo',
  {
    id: text('id').primaryKey(),
    biteId: text('bite_id')
      .notNull()
      .references(() => biteTable.id, { onDelete: 'cascade' }),
    checkInId: text('check_in_id').references(() => checkInTable.id, { onDelete: 'cascade' }),
    fileUri: text('file_uri').notNull(),
    takenAt: text('taken_at').notNull(),
    takenAtOffset: integer('taken_at_offset').notNull(),
    hasCaptureTime: integer('has_capture_time', { mode: 'boolean' }).notNull(),
    inverted: integer('inverted', { mode: 'boolean' }).notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
  },
  (table) => [
    index('photo_bite_id_taken_at').on(table.biteId, table.takenAt),
    // Partial, so that the planner never chooses it for `check_in_id is null`, which most rows match.
    index('photo_check_in_id')
      .on(table.checkInId)
      .where(sql`"check_in_id" is not null`),
  ],
);

export const reminderTable = sqliteTable(
  'reminder',
  {
    id: text('id').primaryKey(),
    biteId: text('bite_id')
      .notNull()
      .references(() => biteTable.id, { onDelete: 'cascade' }),
    dueAt: text('due_at').notNull(),
    dayOffset: integer('day_offset').notNull(),
    status: text('status', { enum: REMINDER_STATUSES }).notNull(),
    notificationId: text('notification_id').notNull(),
  },
  (table) => [
    uniqueIndex('reminder_bite_id_day_offset').on(table.biteId, table.dayOffset),
    index('reminder_status_due_at').on(table.status, table.dueAt, table.notificationId),
    checkEnum(table.status),
  ],
);

export const analysisTable = sqliteTable(
  'analysis',
  {
    id: text('id').primaryKey(),
    biteId: text('bite_id').references(() => biteTable.id, { onDelete: 'cascade' }),
    imageUri: text('image_uri').notNull(),
    label: text('label', { enum: ANALYSIS_LABELS }).notNull(),
    confidence: real('confidence').notNull(),
    modelVersion: text('model_version').notNull(),
    isSizeAnswered: integer('is_size_answered', { mode: 'boolean' }).notNull(),
    at: text('at').notNull(),
    atOffset: integer('at_offset').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    index('analysis_bite_id').on(table.biteId),
    checkEnum(table.label),
    checkRange(table.confidence, 0, 1),
  ],
);

/** `value` is JSON. */
export const settingTable = sqliteTable('setting', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
