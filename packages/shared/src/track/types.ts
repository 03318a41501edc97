export interface Place {
  lat: number;
  lon: number;
}

/** One position. `t` is epoch milliseconds; `acc` (accuracy) and `alt` are metres. */
export interface Fix extends Place {
  t: number;
  acc?: number;
  alt?: number;
}

export interface ControlEvent {
  t: number;
  event: "start" | "pause" | "resume" | "stop";
}

/** One line of a fix log, in the order in which the phone delivered it. */
export type LogEntry = Fix | ControlEvent;

/** Accepted fixes, in segments. Nothing is counted, drawn or matched across a break. */
export type Track = Fix[][];
