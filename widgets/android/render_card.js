import { PixelRatio } from 'react-native';

import { darkPalette, lightPalette } from '../../theme/palettes';
import { MAX_CHROME_FONT_SCALE } from '../../theme/tokens';
import { WIDGET_SIZES } from '../widget_style';
import { CountdownWidget } from './countdown_widget';
import { StatusWidget } from './status_widget';

const MIN_UNSCALED_WIDTH = 140;

/** Follows the system's font size as far as the content still fits `width` and `height`, in dp. */
function getContentScale({ width, height }) {
    return Math.min(
        PixelRatio.getFontScale(),
        MAX_CHROME_FONT_SCALE,
        width / MIN_UNSCALED_WIDTH,
        height / WIDGET_SIZES.small.height,
    );
}

/** The library calls these components as plain functions: no hooks, fragments or null results. */
export function renderCard(card, size) {
    const Widget = card.type === 'countdown' ? CountdownWidget : StatusWidget;
    const props = { card, size, scale: getContentScale(size) };
    return {
        light: <Widget {...props} colors={lightPalette.colors} />,
        dark: <Widget {...props} colors={darkPalette.colors} />,
    };
}
