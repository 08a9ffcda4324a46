import initialSchema from './migrations/0000_initial_schema.sql';
import personFollowUp from './migrations/0001_person_follow_up.sql';

/** The script at index N upgrades `user_version` N to N + 1. Released scripts never change. */
export const MIGRATION_SCRIPTS = [initialSchema, personFollowUp];
