import { useLocalSearchParams } from 'expo-router';
import { SummaryPage } from '@/screens/summary/summary-page';

export default function SavedRunRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return <SummaryPage key={id} id={id} />;
}
