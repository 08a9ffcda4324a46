/** Holds the database and the photos. Paths are relative to the document directory, which can move. */
export const JOURNAL_DIRECTORY = 'journal';
export const PHOTO_DIRECTORY = `${JOURNAL_DIRECTORY}/photos`;

export const DATABASE_FILE_NAME = 'tickmark.db';

export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}
