import { Share } from 'react-native';

/** Opens the system's share sheet, and rejects if it can't. */
export async function shareText(message: string): Promise<void> {
    await Share.share({ message });
}
