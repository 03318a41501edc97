import { withoutQuery } from "../middleware/errors";

/** Runs a program's body. A failure is one line on stderr and exit code 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? withoutQuery(error).message || error : error);
    process.exit(1);
  }
}
