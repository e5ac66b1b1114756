/** `hidden` means that only a running Bluetooth client can tell, and starting one prompts. */
export type Permission = 'held' | 'missing' | 'hidden';

export async function checkPermission(): Promise<Permission> {
    return 'hidden';
}

/** iOS has no call for this. It prompts when the client starts, and answers through its state. */
export const askPermission = checkPermission;
