import { useRef, type ReactElement } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { CardFormViewProps } from '../services/cardForm';
import { createStyleHook } from '../styles/theme';

/** Card forms load their fields and the bank's verification page from other origins. */
const WEB_URL_PATTERN = /^(https?|about):/;

/** The library hands a URL outside this list to another app without asking the view. */
const ALL_ORIGINS = ['*'];

export function NativeCardFormView(props: CardFormViewProps): ReactElement {
  return <CardFormWebView key={props.formUrl} {...props} />;
}

/** Reports nothing after `onReturn` or `onError`. Remount the view to retry. */
function CardFormWebView({
  formUrl,
  returnUrl,
  onLoad,
  onReturn,
  onError,
}: CardFormViewProps): ReactElement {
  const styles = useStyles();
  const phase = useRef<'loading' | 'loaded' | 'finished'>('loading');

  // The web view also sends a load event for an error page, and an error for a cancelled load.
  function finishOnce(reportResult: () => void): void {
    if (phase.current !== 'finished') {
      phase.current = 'finished';
      reportResult();
    }
  }

  function handleNavigationRequest({ url }: WebViewNavigation): boolean {
    if (url.startsWith(returnUrl)) {
      finishOnce(onReturn);
      return false;
    }
    return WEB_URL_PATTERN.test(url);
  }

  function handleLoad(): void {
    if (phase.current === 'loading') {
      phase.current = 'loaded';
      onLoad();
    }
  }

  function handleHttpError(statusCode: number): void {
    // After the form has loaded, a 4xx page is the processor's message about a declined card.
    if (phase.current === 'loading' || statusCode >= 500) {
      finishOnce(onError);
    }
  }

  return (
    <WebView
      source={{ uri: formUrl }}
      style={styles.webView}
      incognito
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleNavigationRequest}
      onLoad={handleLoad}
      onHttpError={({ nativeEvent }) => handleHttpError(nativeEvent.statusCode)}
      onError={(event) => {
        // Suppresses the library's error page, which shows technical codes.
        event.preventDefault();
        finishOnce(onError);
      }}
      onContentProcessDidTerminate={() => finishOnce(onError)}
      onRenderProcessGone={() => finishOnce(onError)}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  webView: { backgroundColor: colors.background },
}));
