import { useRef } from 'react';

export const REVOKE_PURCHASES_EVENT = 'revoke-purchases';

/** Loads this page again in a narrow iframe, so that modals and window dimensions fit a phone. */
export function DesktopFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function revokePurchases(): void {
    frameRef.current?.contentWindow?.dispatchEvent(new Event(REVOKE_PURCHASES_EVENT));
  }

  return (
    <main className="desktop">
      <iframe ref={frameRef} src="/" title="Phone" />
      <aside>
        <h1>Career Document Vault</h1>
        <p>This is the phone app, with stand-ins for the parts that need a phone.</p>
        <p>Sign-in codes appear in the terminal.</p>
        <p>The scanner asks for image files. Drop a PDF on the phone to share it with the app.</p>
        <p>Purchases are free. You can revoke those made since this page was loaded.</p>
        <button type="button" onClick={revokePurchases}>
          Revoke purchases
        </button>
      </aside>
    </main>
  );
}
