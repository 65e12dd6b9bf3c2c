import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/theme_context';

const BELL_PATH =
    'M48 17a5 5 0 0 1 5 5v1c10 2.5 16 10.5 16 21v12l5.5 8.5c1 1.7 0 3.5-2 3.5h-49c-2 0-3-1.8-2-3.5L27 56V44c0-10.5 6-18.5 16-21v-1a5 5 0 0 1 5-5zM39.5 72h17a8.5 8 0 0 1-17 0z';
const KEYHOLE_PATH = 'M48 37a6.5 6.5 0 0 1 3 12.3l1.5 9.2h-9l1.5-9.2A6.5 6.5 0 0 1 48 37z';

export function Logo({ size }) {
    const { colors } = useTheme();
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
            <Rect width={96} height={96} rx={26} fill={colors.primary} />
            <Path d={BELL_PATH} fill={colors.onPrimary} />
            <Path d={KEYHOLE_PATH} fill={colors.primary} />
        </Svg>
    );
}
