import type { ReactNode } from 'react';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/icons';
import { Screen } from '../ui/screen/Screen';
import { useAnnouncement } from '../ui/use-announcement';

interface FailureScreenProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
}

/** Replaces the whole app. No navigation occurs, so VoiceOver needs an announcement. */
export function FailureScreen({ icon, title, message, footer }: FailureScreenProps) {
  useAnnouncement(title);
  return (
    <Screen hasTopInset footer={footer}>
      <EmptyState icon={icon} title={title} message={message} />
    </Screen>
  );
}
