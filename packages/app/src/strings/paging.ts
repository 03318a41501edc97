import { translated } from "./language";

export const paging = translated({
  en: {
    offline: "You are offline. This is what was last loaded.",
    stale: "This is what was last loaded.",
    more: "Show more",
    moreLater: "More loads when you have a signal again.",
  },
  sv: {
    offline: "Du är offline. Det här är det som laddades senast.",
    stale: "Det här är det som laddades senast.",
    more: "Visa fler",
    moreLater: "Fler laddas när du har täckning igen.",
  },
});
