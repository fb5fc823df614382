import { z } from 'zod';

export const BUILD_TEMPLATE_JOB = {
  name: 'buildTemplate',
  payloadSchema: z.object({ userId: z.uuid(), documentId: z.uuid() }),
};

export const DELETE_FILE_JOB = {
  name: 'deleteFile',
  payloadSchema: z.object({ userId: z.uuid(), key: z.string() }),
};
