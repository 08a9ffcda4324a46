export const form = {
  date: 'Date',
  time: 'Time',
  invalid: 'Not saved yet. Please check the marked field.',
  saveFailed:
    'Could not save. Your entries are still here. Check your phone’s free storage and try again.',
  photoUnreadable: 'Photo {{number}} could not be read. Remove it, or try again.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    cancel: 'Keep editing',
  },
  validation: {
    bodySiteRequired: 'Choose where the tick was attached.',
    nameTooLong: 'A name can have up to {{maxNameLength}} characters.',
    textTooLong: 'This text can have up to {{maxTextLength}} characters.',
    noteTooLong: 'A note can have up to {{maxNoteLength}} characters.',
    timeInFuture: 'This time is in the future.',
    biteAfterCheckIn: 'The bite cannot be later than its first check-in.',
    removalBeforeBite: 'The removal cannot be earlier than the time above.',
    removalTooLate: 'The removal can be at most {{maxAttachmentDays}} days after the time above.',
    checkInBeforeBite: 'A check-in cannot be earlier than the bite.',
    tooManyPhotos: 'There are too many photos. Remove one to save.',
    diameterNotNumeric: 'Enter just one number, such as 3.5, or leave this empty.',
    diameterOutOfRange: 'The width must be between 0 and {{maxDiameterCm}} cm.',
    otherTextRequired: 'Describe the symptom in a few words.',
  },
};
