// A browser cannot schedule a notification for when its page is closed.
export const canRemind: boolean = false;

export const hasPermission = async (): Promise<boolean> => false;

export const askPermission = async (): Promise<boolean> => false;

export async function replaceReminders(_instants: Date[]): Promise<void> {}
