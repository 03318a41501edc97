export const hapticTick = (): void => void navigator.vibrate?.(30);
