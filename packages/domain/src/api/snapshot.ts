import { z } from 'zod';
import { certTypeSchema } from '../documents/cert-type';
import { documentSchema } from '../documents/document';
import { linkSchema } from '../links/link';
import { profileSchema } from '../profile/profile';
import { reminderSchema } from '../reminders/reminder';
import { positionSchema } from '../timeline/position';

/** All records of one account. */
export const snapshotSchema = z.object({
  /** Changes when the server is restored from a backup. */
  databaseEpoch: z.string(),
  profile: profileSchema,
  positions: z.array(positionSchema),
  /** Newest first. */
  documents: z.array(documentSchema),
  /** Newest first. */
  links: z.array(linkSchema),
  certTypes: z.array(certTypeSchema),
  reminders: z.array(reminderSchema),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
