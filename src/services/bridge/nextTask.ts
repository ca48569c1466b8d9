/** Lets waiting touches and messages be handled. */
export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0));
