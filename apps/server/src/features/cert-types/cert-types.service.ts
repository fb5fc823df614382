import type { CertType } from '@vault/domain';
import { ApiError } from '../../http/api-error';
import type { MutationContext } from '../sync/mutation';
import { listCertTypes, upsertCertType } from './cert-types.repository';

/** Includes the default types. */
const MAX_CERT_TYPE_COUNT = 500;

export async function saveCertType(
  { transaction, user }: MutationContext,
  certType: CertType,
): Promise<void> {
  const certTypes = await listCertTypes(transaction, user);
  const isNew = certTypes.every(({ code }) => code !== certType.code);
  if (isNew && certTypes.length >= MAX_CERT_TYPE_COUNT) {
    throw new ApiError(
      'account_limit_reached',
      `certTypeCount has reached MAX_CERT_TYPE_COUNT ${MAX_CERT_TYPE_COUNT}`,
    );
  }
  await upsertCertType(transaction, user.id, certType);
}
