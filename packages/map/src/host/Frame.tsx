import { useImperativeHandle, useRef } from "react";
import { WebView } from "react-native-webview";
import { PAGE_HTML } from "../../dist/page";
import type { FrameProps } from "./frameProps";

const SOURCE = { html: PAGE_HTML };
/** An address outside the list would open in the browser, so all pass here and are refused below. */
const EVERY_ORIGIN = ["*"];
const isThePage = ({ url }: { url: string }) => url === "about:blank";

export function Frame({ ref, onMessage, onDied }: FrameProps) {
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ post: (text) => webView.current?.postMessage(text) }), []);

  return (
    <WebView
      ref={webView}
      source={SOURCE}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={isThePage}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onRenderProcessGone={onDied}
      onContentProcessDidTerminate={onDied}
      style={{ backgroundColor: "transparent" }}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
    />
  );
}
