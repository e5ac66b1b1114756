import { Tabs } from 'expo-router';
import { TabBar } from '@/components/tab-bar';

export default function MainTabs() {
    return (
        <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />
    );
}
