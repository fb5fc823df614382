import { RowFooter } from '../ui/rows/RowFooter';
import type { Failure } from './app-error';
import { FailureBanner } from './FailureBanner';

/** The failure of the preceding row's action. */
export function RowFailure({ failure }: { failure: Failure | null }) {
  if (!failure) return null;
  return (
    <RowFooter>
      <FailureBanner failure={failure} />
    </RowFooter>
  );
}
