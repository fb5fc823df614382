import { useEffect, useState } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';

const CONFIRMATION_DURATION_MS = 3000;

export function useCopyText(text: string): { isCopied: boolean; copyText: () => void } {
  const { sharing } = usePlatform();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  function copyText(): void {
    sharing.copyText(text);
    setIsCopied(true);
  }

  return { isCopied, copyText };
}
