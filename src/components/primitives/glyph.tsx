import type Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import type { ColorName } from '@/theme/tokens';

export type Icon = typeof Heart;

interface GlyphProps {
    icon: Icon;
    size?: number;
    color?: ColorName;
    isFilled?: boolean;
}

/** An icon in a theme colour. It is decoration: its control carries the label. */
export function Glyph({ icon: Drawing, size = 20, color = 'text', isFilled }: GlyphProps) {
    const ink = useColors()[color];
    return (
        <View aria-hidden>
            <Drawing size={size} color={ink} fill={isFilled ? ink : 'none'} />
        </View>
    );
}
