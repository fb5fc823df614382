import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../account/AccountContext';
import { FailureBanner } from '../../../errors/FailureBanner';
import type { ScreenProps } from '../../../navigation/routes';
import { LoadingState } from '../../../ui/LoadingState';
import { Screen } from '../../../ui/screen/Screen';
import { downloadRedactedCopy, isRetryable } from './pdf-downloads';
import { useTemporaryPdf } from './use-temporary-pdf';

/** The server's copy includes form values and annotations, which Android's renderer can omit. */
export function RedactedCopyScreen({ route }: ScreenProps<'RedactedCopy'>) {
  const { t } = useTranslation();
  const account = useAccount();
  const { PdfView } = account.platform.views;
  const { document } = route.params;
  const {
    value: pdf,
    failure,
    retryLoad,
  } = useTemporaryPdf(
    useCallback((path) => downloadRedactedCopy(account, document, path), [account, document]),
  );

  if (failure) {
    const title = failure.code === 'network' ? t('common.needsConnection') : undefined;
    return (
      <Screen>
        <FailureBanner
          failure={failure}
          title={title}
          onRetry={isRetryable(failure) ? retryLoad : undefined}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      {pdf ? <PdfView path={pdf.path} /> : <LoadingState message={t('redaction.copy.loading')} />}
    </Screen>
  );
}
