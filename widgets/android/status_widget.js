import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { iconSizes } from '../../theme/tokens';
import { STATE_ICONS } from '../widget_style';
import { WidgetFrame } from './widget_frame';
import { WidgetText } from './widget_text';

/** Draws a count or a message. The icon is text, because IconWidget scales without a limit. */
export function StatusWidget({ card, colors, scale }) {
    const icon = STATE_ICONS[card.state];
    const isCount = card.type === 'count';
    return (
        <WidgetFrame card={card} backgroundColor={colors.surface} scale={scale}>
            <TextWidget
                text={String.fromCodePoint(glyphMap[icon.name])}
                allowFontScaling={false}
                style={{
                    fontFamily: 'MaterialDesignIcons',
                    fontSize: iconSizes.lg * scale,
                    color: colors[icon.color],
                }}
            />
            <FlexWidget style={{ flex: 1 }} />
            <WidgetText
                isFitted={isCount}
                text={card.title}
                variant={isCount ? 'count' : 'title'}
                color={colors.text}
                scale={scale}
            />
            <WidgetText
                text={card.caption}
                variant="caption"
                color={colors.textMuted}
                scale={scale}
            />
        </WidgetFrame>
    );
}
