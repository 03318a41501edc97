import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

/** Heavy, to be felt through a glove. A phone that cannot vibrate is no error. */
export const hapticTick = (): void => void impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
