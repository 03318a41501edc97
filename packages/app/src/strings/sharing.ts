import { counted, translated } from "./language";

export const sharing = translated({
  en: {
    private: "Private",
    followers: "Followers",
    share: "Share to followers",
    shared: "Shared with your followers",
    makePrivate: "Make private",
    madePrivate: "Now private. The track is erased from the server when this is sent.",
    kudosAndComments: "Kudos and comments",
    ifShared: "If you share, followers get",
    whenShared: "Followers get",
    totals: "The title, time, totals and splits.",
    endsHidden:
      "The solid line only. At least 200 m around the start and the finish stays on this phone.",
    endsShown: "The whole line, with the exact start and finish.",
    nothingLeft: "No map: the whole track lies near its start or finish, which are hidden.",
    noMap: "No map: it was shared from a phone that does not have the track.",
    addMap: "Add the map",
    trails: (names: string) => `Trails: ${names}`,
    showEnds: "Show start and finish",
    showEndsDetail: "Leave this off if you started or finished near home",
    privateAccount:
      "A private session syncs only its title, sport, time and totals. Its track and trails stay on this phone.",
    privateGuest: "Without an account, sessions stay on this phone.",
    newFollowers: "New followers",
    lettingIn: (names: string) => `Sharing lets ${names} see your maps from now on`,
    leftOut: (count: number) =>
      `${counted(count, "new follower gets", "new followers get")} no map`,
    chooseBody:
      "Those you tick see the maps and trails of all your shared sessions. The others see titles and totals only.",
    done: "Done",
  },
  sv: {
    private: "Privat",
    followers: "Följare",
    share: "Dela med följare",
    shared: "Delat med dina följare",
    makePrivate: "Gör privat",
    madePrivate: "Passet är nu privat. GPS-spåret raderas från servern när ändringen har skickats.",
    kudosAndComments: "Kudos och kommentarer",
    ifShared: "Om du delar får följarna",
    whenShared: "Följarna får",
    totals: "Rubrik, tidpunkt, siffror och kilometertider.",
    endsHidden: "Bara den heldragna linjen. Minst 200 m runt start och mål stannar i telefonen.",
    endsShown: "Hela linjen, med exakt start och mål.",
    nothingLeft: "Ingen karta: hela passet ligger nära start eller mål, som är dolda.",
    noMap: "Ingen karta: passet delades från en telefon som inte har GPS-spåret.",
    addMap: "Lägg till kartan",
    trails: (names) => `Spår: ${names}`,
    showEnds: "Visa start och mål",
    showEndsDetail: "Låt det vara avstängt om du startade eller slutade nära hemmet",
    privateAccount:
      "För ett privat pass synkas bara rubrik, stil, tidpunkt och siffror. GPS-spåret och spårnamnen stannar i telefonen.",
    privateGuest: "Utan konto stannar passen i den här telefonen.",
    newFollowers: "Nya följare",
    lettingIn: (names) => `När du delar får ${names} se dina kartor framöver`,
    leftOut: (count) => `${counted(count, "ny följare", "nya följare")} får ingen karta`,
    chooseBody:
      "De du bockar för ser kartor och spår för alla pass du delar. Övriga ser bara rubriker och siffror.",
    done: "Klar",
  },
});
