import { catalogue } from "@ski/shared";
import { z } from "zod";
import { loadCatalogue } from "../../services/catalogue/load";
import { defineCommand } from "./command";

export const catalogueCommands = {
  "load-catalogue": defineCommand({
    usage: "CATALOGUE",
    args: z.tuple([catalogue]),
    run: async ({ db }, [incoming]) => {
      const { added, changed, unchanged, retired } = await loadCatalogue(db, incoming);
      return `Trails: ${added} added, ${changed} changed, ${unchanged} unchanged, ${retired} retired.`;
    },
  }),
};
