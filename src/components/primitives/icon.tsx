import type Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import type { ColorName } from '@/theme/tokens';

export type IconDrawing = typeof Heart;

interface IconProps {
    icon: IconDrawing;
    size?: number;
    color?: ColorName;
    isFilled?: boolean;
}

/** An icon in a theme colour. It is decoration: its control carries the label. */
export function Icon({ icon: Drawing, size = 20, color = 'text', isFilled }: IconProps) {
    const ink = useColors()[color];
    return (
        <View aria-hidden>
            <Drawing size={size} color={ink} fill={isFilled ? ink : 'none'} />
        </View>
    );
}
