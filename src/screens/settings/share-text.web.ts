import { Share } from 'react-native';

/** A browser also rejects when its share sheet is closed, which is no failure. */
export async function shareText(message: string): Promise<void> {
    try {
        await Share.share({ message });
    } catch (error) {
        if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
    }
}
