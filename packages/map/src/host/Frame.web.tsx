import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { PAGE_HTML } from "../../dist/page";
import type { FrameProps } from "./frameProps";

export function Frame({ ref, title, onMessage }: FrameProps) {
  const iframe = useRef<HTMLIFrameElement>(null);
  // A sandboxed page has no origin to name.
  useImperativeHandle(
    ref,
    () => ({ post: (text) => iframe.current?.contentWindow?.postMessage(text, "*") }),
    [],
  );

  const hear = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === iframe.current?.contentWindow) onMessage(event.data);
  });
  useLayoutEffect(() => {
    const listener = (event: MessageEvent<string>) => hear(event);
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  return (
    <iframe
      ref={iframe}
      title={title}
      sandbox="allow-scripts"
      srcDoc={PAGE_HTML}
      tabIndex={-1}
      style={{ position: "absolute", width: "100%", height: "100%", border: 0 }}
    />
  );
}
