import { useEffect, type ReactElement } from 'react';
import type { CardFormViewProps } from '../../../src/services/cardForm';

const FRAME_STYLE = { flex: 1, minHeight: 0, border: 0 };

/** A cross-origin frame hides its URL, so the fake processor's return page posts it. */
export function PreviewCardFormView({
  formUrl,
  returnUrl,
  onLoad,
  onReturn,
}: CardFormViewProps): ReactElement {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent<{ url?: string }>): void {
      if (data.url?.startsWith(returnUrl)) {
        onReturn();
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrl, onReturn]);
  return <iframe title="Card form" src={formUrl} onLoad={onLoad} style={FRAME_STYLE} />;
}
