import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';

/** Opens a Document Review for each shared PDF, above whatever is open, so no input is lost. */
export function useIncomingPdfs(): void {
  const { pdfSource } = usePlatform();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      pdfSource.onIncomingPdf((incomingPdf) => {
        if (incomingPdf.status === 'unreadable') navigation.push('UnreadableImport');
        else navigation.push('DocumentReview', { target: {}, importedFile: incomingPdf.file });
      }),
    [navigation, pdfSource],
  );
}
