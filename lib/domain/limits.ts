export const MAX_PERSON_NAME_LENGTH = 40;
export const MAX_SHORT_TEXT_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_ATTACHMENT_DAYS = 14;
export const MAX_RASH_DIAMETER_CM = 100;
export const MAX_BITE_PHOTO_COUNT = 6;
export const MAX_CHECK_IN_PHOTO_COUNT = 4;
