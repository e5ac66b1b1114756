import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_600SemiBold } from '@expo-google-fonts/noto-sans-thai/600SemiBold';
import { NotoSansThai_800ExtraBold } from '@expo-google-fonts/noto-sans-thai/800ExtraBold';
import { FONT_FAMILIES } from './typography';

const { latin, thai } = FONT_FAMILIES;

export const FONT_FILES = {
    [latin.regular]: Inter_400Regular,
    [latin.semibold]: Inter_600SemiBold,
    [latin.heavy]: Inter_800ExtraBold,
    [thai.regular]: NotoSansThai_400Regular,
    [thai.semibold]: NotoSansThai_600SemiBold,
    [thai.heavy]: NotoSansThai_800ExtraBold,
};
