import type { Ref } from "react";

export interface FrameHandle {
  post(text: string): void;
}

export interface FrameProps {
  ref: Ref<FrameHandle>;
  title: string;
  onMessage(text: string): void;
  /** The system ended the process that drew the page. */
  onDied(): void;
}
