import { CIRCLE_RADII } from '../widget_style';

/** The circles behind a countdown, for a widget of `width` by `height` dp. */
export function createBackdropSvg({ width, height }, colors) {
    const circles = CIRCLE_RADII.map(
        (radius) => `<circle cx="${width}" cy="0" r="${radius}" fill="${colors.brandCircle}"/>`,
    );
    const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
    return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${circles.join('')}</svg>`;
}
