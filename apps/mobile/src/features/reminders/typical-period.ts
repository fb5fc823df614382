import { DEFAULT_CERT_TYPES, type CertType } from '@vault/domain';

/** Returns `undefined` for the user's own type. */
export function findTypicalMonths({ code }: CertType): number | undefined {
  return DEFAULT_CERT_TYPES.find((certType) => certType.code === code)?.validityMonths;
}

export function hasEditedPeriod(certType: CertType): boolean {
  const typicalMonths = findTypicalMonths(certType);
  return typicalMonths !== undefined && typicalMonths !== certType.validityMonths;
}
