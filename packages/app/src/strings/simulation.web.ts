// Left out of the catalogue's index, so that no phone bundle holds it.
import { translated } from "./language";

export const simulation = translated({
  en: {
    offer: "At a desk? Try the recorder on made-up positions round a sample loop.",
    start: "Simulate a ski",
    running: (speedUp: number) =>
      `Simulated ski, not your position. The first lap runs ${speedUp} times faster than life.`,
  },
  sv: {
    offer: "Vid skrivbordet? Prova inspelningen med påhittade positioner runt en exempelslinga.",
    start: "Simulera ett pass",
    running: (speedUp) =>
      `Simulerat pass, inte din position. Första varvet går ${speedUp} gånger så fort som i verkligheten.`,
  },
});
