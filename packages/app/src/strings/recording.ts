import { translated } from "./language";

export const recording = translated({
  en: {
    notificationTitle: "Recording your session",
    notificationBody: "Open the app to pause or stop.",
    denied: {
      title: "Recording needs your location",
      body: "Distance and pace are measured by GPS, so the app needs your location while you use it. Your position stays on this phone unless you share a session.",
      confirm: "Open settings",
      decline: "Not now",
    },
    settingsByHand: "Allow location in your browser's or phone's settings, then try again.",
  },
  sv: {
    notificationTitle: "Spelar in ditt pass",
    notificationBody: "Öppna appen för att pausa eller stoppa.",
    denied: {
      title: "Inspelningen behöver din plats",
      body: "Sträcka och tempo mäts med GPS, så appen behöver din plats medan du använder den. Din position stannar i telefonen om du inte delar ett pass.",
      confirm: "Öppna inställningar",
      decline: "Inte nu",
    },
    settingsByHand: "Tillåt plats i webbläsarens eller telefonens inställningar och försök igen.",
  },
});
