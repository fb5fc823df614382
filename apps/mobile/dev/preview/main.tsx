import { createRoot } from 'react-dom/client';
import { App } from '../../src/app/App';
import { DesktopFrame, REVOKE_PURCHASES_EVENT } from './DesktopFrame';
import { createPreviewPlatform } from './preview-platform';

/** Defined in vite.config.mts. */
declare const PREVIEW_API_URL: string;

const MIN_DESKTOP_WIDTH = 768;

function createAppElement() {
  const platform = createPreviewPlatform(PREVIEW_API_URL);
  window.addEventListener(REVOKE_PURCHASES_EVENT, () => {
    platform.purchases.revokePurchases();
    // The app asks the store for unfinished transactions when it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  });
  return <App platform={platform} />;
}

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with the id "root"');

createRoot(rootElement).render(
  window.innerWidth >= MIN_DESKTOP_WIDTH ? <DesktopFrame /> : createAppElement(),
);
