import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/use-announcement';
import type { Recognition } from './use-recognition';

interface RecognitionStatusProps {
  recognition: Recognition;
  pageCount: number;
}

function getStatus({ isRunning, result }: Recognition) {
  if (isRunning) return 'running';
  return result && Object.values(result.fields).some(Boolean) ? 'finished' : 'failed';
}

export function RecognitionStatus({ recognition, pageCount }: RecognitionStatusProps) {
  const { t } = useTranslation();
  const statusText = t(`review.recognition.${getStatus(recognition)}`);
  useAnnouncement(statusText);

  return (
    <>
      <Text variant="secondary" aria-live="polite">
        {statusText}
      </Text>
      {recognition.isRunning && (
        // The page being read counts half, so that a single page does not show an empty bar.
        <ProgressBar progress={(recognition.pages.length + 0.5) / pageCount} label={statusText} />
      )}
    </>
  );
}
