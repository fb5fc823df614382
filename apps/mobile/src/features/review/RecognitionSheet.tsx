import { calendarDateSchema } from '@vault/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoader } from '../../errors/use-loader';
import { createJpegUri, renderThumbnail } from '../../indexing/page-images';
import { useAppNavigation } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/use-announcement';
import { ValidityBadge } from '../vault/ValidityBadge';
import { PreviewSheet } from './form/PreviewSheet';
import type { PreparedPdf } from './preparation/prepare-pdf';
import type { Recognition } from './use-recognition';

interface RecognitionSheetProps {
  pdf: PreparedPdf;
  recognition: Recognition;
  /** Repeated here, because its field is out of view until the user scrolls. */
  validUntilText: string | null;
}

function getStatus({ isRunning, result }: Recognition) {
  if (isRunning) return 'running';
  return result && Object.values(result.fields).some(Boolean) ? 'finished' : 'failed';
}

/** The preview of the unsaved file, with the progress and the outcome of its recognition. */
export function RecognitionSheet({ pdf, recognition, validUntilText }: RecognitionSheetProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const platform = usePlatform();
  const { value: thumbnailBase64 } = useLoader(
    useCallback(() => renderThumbnail(platform, pdf.path), [pdf.path, platform]),
  );
  const validUntil = calendarDateSchema.safeParse(validUntilText).data;
  const statusText = t(`review.recognition.${getStatus(recognition)}`);
  useAnnouncement(statusText);

  return (
    <PreviewSheet
      thumbnailUri={thumbnailBase64 && createJpegUri(thumbnailBase64)}
      pageCount={pdf.pageCount}
      sizeBytes={pdf.sizeBytes}
      onPress={() => navigation.navigate('DocumentViewer', { path: pdf.path })}
    >
      <Text variant="secondary">{statusText}</Text>
      {validUntil && <ValidityBadge validUntil={validUntil} />}
      {recognition.isRunning && (
        // The page being read counts half, so that a single page does not show an empty bar.
        <ProgressBar
          progress={(recognition.pages.length + 0.5) / pdf.pageCount}
          label={statusText}
        />
      )}
    </PreviewSheet>
  );
}
