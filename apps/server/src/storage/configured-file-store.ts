import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { originSchema, parseSettings, type Environment } from '../config';
import { StartupError } from '../startup-error';
import { createDirectoryFileStore } from './directory-file-store';
import { listKeys, type FileStore } from './file-store';
import { createS3FileStore } from './s3-file-store';

const S3_TIMEOUT_MS = 30_000;

export const directorySettingsSchema = z.object({
  STORAGE_DIRECTORY: z.string().describe('Directory of the encrypted files.'),
});

export const s3SettingsSchema = z.object({
  S3_ENDPOINT: originSchema.describe('Origin of the S3-compatible cluster.'),
  S3_BUCKET: z.string().describe('An existing bucket that holds nothing else.'),
  S3_REGION: z.string().default('us-east-1').describe('Region name in request signatures.'),
  S3_ACCESS_KEY_ID: z.string().describe('Access key for the bucket.'),
  S3_SECRET_ACCESS_KEY: z.string().describe('Secret of that access key.'),
});

export function createConfiguredFileStore(environment: Environment): FileStore {
  if (!environment.S3_ENDPOINT) {
    const { STORAGE_DIRECTORY } = parseSettings(directorySettingsSchema, environment);
    return createDirectoryFileStore(STORAGE_DIRECTORY);
  }
  const settings = parseSettings(s3SettingsSchema, environment);
  return createS3FileStore({
    endpoint: settings.S3_ENDPOINT,
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    timeoutMs: S3_TIMEOUT_MS,
  });
}

export async function assertFileStoreReachable(fileStore: FileStore): Promise<void> {
  try {
    await listKeys(fileStore, `${randomUUID()}/`);
  } catch (error) {
    throw new StartupError(
      `Cannot read the file store (${String(error)}). Check STORAGE_DIRECTORY or the S3_ settings.`,
    );
  }
}
