import { z } from 'zod';

const documentPayloadSchema = z.object({ userId: z.uuid(), documentId: z.uuid() });

export const BUILD_TEMPLATE_JOB = { name: 'buildTemplate', payloadSchema: documentPayloadSchema };

export const DELETE_DOCUMENT_FILES_JOB = {
  name: 'deleteDocumentFiles',
  payloadSchema: documentPayloadSchema,
};

export const DELETE_FILE_JOB = {
  name: 'deleteFile',
  payloadSchema: documentPayloadSchema.extend({ key: z.string() }),
};
