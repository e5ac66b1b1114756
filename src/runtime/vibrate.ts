import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function vibrate(): void {
    void notificationAsync(NotificationFeedbackType.Success);
}
