import { TextWidget } from 'react-native-android-widget';

import { WIDGET_TYPOGRAPHY } from '../widget_style';

// The library finds a font by its file name. `fontWeight` still applies to the Chinese fallback.
const FONT_FILE_NAMES = { 400: 'Inter_400Regular', 600: 'Inter_600SemiBold', 700: 'Inter_700Bold' };

/** Wraps to two lines, or with `isFitted` shrinks to one. `scale` replaces the system's scaling. */
export function WidgetText({ text, variant, color, scale, isFitted }) {
    const { fontSize, fontWeight, lineHeight } = WIDGET_TYPOGRAPHY[variant];
    const fontFamily = FONT_FILE_NAMES[fontWeight];
    const style = { color, fontFamily, fontWeight, fontSize: fontSize * scale };
    // Android fits text only to a view whose size does not depend on that text.
    const fittedStyle = {
        ...style,
        width: 'match_parent',
        height: lineHeight * scale,
        adjustsFontSizeToFit: true,
    };

    return isFitted ? (
        <TextWidget text={text} allowFontScaling={false} maxLines={1} style={fittedStyle} />
    ) : (
        <TextWidget
            text={text}
            allowFontScaling={false}
            maxLines={2}
            truncate="END"
            style={style}
        />
    );
}
