import type { Link } from '@vault/domain';

export function getFairName({ fairName, label }: Link): string {
  return fairName ?? label;
}
