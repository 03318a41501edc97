/** Resolves once what has just been rendered is on the screen. */
export const afterPaint = (): Promise<unknown> =>
  new Promise((painted) => requestAnimationFrame(() => requestAnimationFrame(painted)));
