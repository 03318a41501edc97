import ScaleLine from "ol/control/ScaleLine";
import { GROUND_COLOURS } from "../look";
import type { Insets, Scheme } from "../types";
import { font } from "./drawing";

/** Room for the credit, which the host draws in the same corner. */
const ABOVE_CREDIT_PX = 28;

/** On bare ground, the only hint of how large a trace is. */
export class ScaleBar extends ScaleLine {
  constructor() {
    super({ minWidth: 44 });
    Object.assign(this.element!.style, {
      position: "absolute",
      left: "8px",
      font: font(400, 11),
      borderBottom: "1.5px solid",
      pointerEvents: "none",
    });
  }

  paint(scheme: Scheme): void {
    this.element!.style.color = GROUND_COLOURS[scheme].placeName;
  }

  setInsets({ bottom = 0 }: Insets): void {
    this.element!.style.bottom = `${bottom + ABOVE_CREDIT_PX}px`;
  }
}
