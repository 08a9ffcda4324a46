import { z } from 'zod';

/** A key without a row takes its default. */
export const settingsSchema = z.object({
  remindersOn: z.boolean().default(true),
  reminderHour: z.int().min(0).max(23).default(19),
  reminderMinute: z.int().min(0).max(59).default(0),
  crashReportsOn: z.boolean().default(false),
  defaultPersonId: z.string().nullable().default(null),
  /** When the user last answered the explanation that precedes the notification prompt. */
  notificationPromptAt: z.string().nullable().default(null),
});

export type Settings = z.output<typeof settingsSchema>;
