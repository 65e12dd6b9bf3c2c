import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import logo from '../../assets/logo.svg';
import { iconSizes, spacing } from '../../theme/tokens';
import { OVERDUE_COLOR } from '../widget_style';
import { createBackdropSvg } from './backdrop_svg';
import { WidgetFrame } from './widget_frame';
import { WidgetText } from './widget_text';

const MIN_WIDE_WIDTH = 240;

export function CountdownWidget({ card, colors, size, scale }) {
    const logoSize = iconSizes.lg * scale;
    return (
        <WidgetFrame
            card={card}
            backgroundColor={colors.brandBackground}
            backdropSvg={createBackdropSvg(size, colors)}
            scale={scale}
        >
            <FlexWidget
                style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}
            >
                <SvgWidget
                    svg={logo}
                    style={{ width: logoSize, height: logoSize, marginRight: spacing.pill * scale }}
                />
                <WidgetText
                    text={card.title}
                    variant="title"
                    color={colors.onPrimary}
                    scale={scale}
                />
            </FlexWidget>
            <FlexWidget style={{ flex: 1 }} />
            <WidgetText
                isFitted
                text={card.countdown}
                variant={size.width < MIN_WIDE_WIDTH ? 'narrowCountdown' : 'countdown'}
                color={card.isOverdue ? OVERDUE_COLOR : colors.onPrimary}
                scale={scale}
            />
            <WidgetText
                text={card.caption}
                variant="caption"
                color={colors.onBrandMuted}
                scale={scale}
            />
        </WidgetFrame>
    );
}
