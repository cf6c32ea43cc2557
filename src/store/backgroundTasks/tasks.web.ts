/** A browser wakes no closed page. */
export const defineBackgroundTasks = (): void => undefined;
