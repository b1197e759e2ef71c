import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { DocumentViewProps } from './twins';

export function DocumentView({ title, link, onDownload, onFailure }: DocumentViewProps): ReactElement {
  // Android's WebView cannot draw a PDF. It would save it to the public Downloads folder.
  const uri = Platform.OS === 'ios' ? link.url : link.viewer_url;

  function mayLoad({ url }: { url: string }): boolean {
    if (url === link.download_url) onDownload();
    return url.split('#')[0] === uri;
  }
  return (
    <WebView
      aria-label={title}
      source={{ uri }}
      incognito
      startInLoadingState
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={mayLoad}
      onError={onFailure}
      onHttpError={onFailure}
      onRenderProcessGone={onFailure}
      onContentProcessDidTerminate={onFailure}
    />
  );
}
