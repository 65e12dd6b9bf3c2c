import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { radii, spacing } from '../../theme/tokens';

const FILL = { width: 'match_parent', height: 'match_parent' };

/** The rounded tap target. A widget is a bitmap, so its label repeats the text of `card`. */
export function WidgetFrame({ card, backgroundColor, backdropSvg, scale, children }) {
    return (
        <OverlapWidget
            clickAction="OPEN_URI"
            clickActionData={{ uri: card.link }}
            accessibilityLabel={[card.title, card.countdown, card.caption]
                .filter(Boolean)
                .join(', ')}
            style={{ ...FILL, overflow: 'hidden', borderRadius: radii.sheet, backgroundColor }}
        >
            {backdropSvg && <SvgWidget svg={backdropSvg} style={FILL} />}
            <FlexWidget style={{ ...FILL, padding: spacing.lg * Math.min(scale, 1) }}>
                {children}
            </FlexWidget>
        </OverlapWidget>
    );
}
