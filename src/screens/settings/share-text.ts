import { Share } from 'react-native';
import { logError } from '@/model/log-error';

/** Opens the system's share sheet, and rejects if it can't. */
export async function shareText(message: string): Promise<void> {
    try {
        await Share.share({ message });
    } catch (error) {
        logError('sharing text', error);
        throw error;
    }
}
