import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsFairQrCodeShown } from '../fair/use-is-fair-qr-code-shown';

/** Opens a Document Review for each shared PDF, above whatever is open, so no input is lost. */
export function useIncomingPdfs(): void {
  const { pdfSource } = usePlatform();
  const navigation = useAppNavigation();
  const isFairQrCodeShown = useIsFairQrCodeShown();

  useEffect(() => {
    // The platform holds a PDF until there is a listener again.
    if (isFairQrCodeShown) return;
    return pdfSource.onIncomingPdf((incomingPdf) => {
      if (incomingPdf.status === 'unreadable') navigation.push('UnreadableImport');
      else navigation.push('DocumentReview', { target: {}, importedFile: incomingPdf.file });
    });
  }, [isFairQrCodeShown, navigation, pdfSource]);
}
