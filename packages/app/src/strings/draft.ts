import { translated } from "./language";

export const draft = translated({
  en: { question: "Discard what you have typed?", discard: "Discard", keep: "Keep editing" },
  sv: { question: "Vill du slänga det du har skrivit?", discard: "Släng", keep: "Fortsätt skriva" },
});
