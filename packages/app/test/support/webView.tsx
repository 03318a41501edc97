// A stand-in for react-native-webview that runs no page, and keeps what is posted to it.
import { useImperativeHandle, useState } from "react";
import { View } from "react-native";

export function WebView({ ref, ...props }) {
  const [posted] = useState([]);
  useImperativeHandle(ref, () => ({ postMessage: (text) => posted.push(text) }), [posted]);
  return <View testID="web-view" posted={posted} {...props} />;
}
