import { z } from 'zod';
import { SUCCESS_RULES, UNIT_SYSTEMS } from '../types/enums';

/** A missing or invalid field takes its default without affecting the others. */
export const userSettingsSchema = z.object({
  units: z.enum(UNIT_SYSTEMS).catch('imperial'),
  successRule: z.enum(SUCCESS_RULES).catch('harvestOrSighting'),
  lastExportAt: z.iso.datetime().nullable().catch(null),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
  backupReminderDismissedAt: z.iso.datetime().nullable().catch(null),
  allowsOnlineSpeech: z.boolean().catch(false),
});

export type UserSettings = z.output<typeof userSettingsSchema>;

export const INITIAL_USER_SETTINGS: UserSettings = userSettingsSchema.parse({});
