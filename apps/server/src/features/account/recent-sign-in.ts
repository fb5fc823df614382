import { ApiError } from '../../http/api-error';
import type { Session } from '../auth/sessions.repository';

const MAX_SIGN_IN_AGE_MINUTES = 10;

export function assertRecentSignIn({ signedInAt }: Session, now: Date): void {
  if (now.getTime() - Date.parse(signedInAt) <= MAX_SIGN_IN_AGE_MINUTES * 60_000) return;
  throw new ApiError(
    'recent_sign_in_required',
    `signedInAt ${signedInAt} is older than MAX_SIGN_IN_AGE_MINUTES ${MAX_SIGN_IN_AGE_MINUTES}`,
  );
}
