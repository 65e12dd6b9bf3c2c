import { Circle, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
    accessibilityElement,
    accessibilityHidden,
    background,
    clipShape,
    containerBackground,
    environment,
    font,
    foregroundStyle,
    frame,
    lineLimit,
    minimumScaleFactor,
    offset,
    padding,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * Draws both iOS widgets. The extension evaluates this function's source text with the imports
 * above as globals, so it can use no other outer name and no syntax that needs a Babel helper.
 */
export function CardLayout(props, context) {
    'widget';

    const metrics = props.metrics;
    const card = props.cards ? props.cards[context.configuration.source] : props.card;

    // WidgetKit draws its placeholder with empty props.
    if (!card) {
        const fill = { type: 'hierarchical', style: 'quaternary' };
        return <Image systemName="bell.fill" modifiers={[containerBackground(fill, 'widget')]} />;
    }

    const colors = context.colorScheme === 'dark' ? card.darkColors : card.lightColors;
    const isCountdown = card.type === 'countdown';

    function fillWidget(alignment) {
        return frame({
            minWidth: 0,
            maxWidth: Infinity,
            minHeight: 0,
            maxHeight: Infinity,
            alignment,
        });
    }

    function styleText(options) {
        return [
            font({ size: options.size, weight: options.weight }),
            foregroundStyle(options.color),
            lineLimit(options.maxLines),
            minimumScaleFactor(options.minScale),
        ];
    }

    function styleTitle(color) {
        return styleText({
            size: metrics.title,
            weight: 'semibold',
            color,
            maxLines: 2,
            minScale: 0.9,
        });
    }

    function styleFigure(size, color) {
        return styleText({ size, weight: 'bold', color, maxLines: 1, minScale: 0.4 });
    }

    function styleCaption(color) {
        return styleText({
            size: metrics.caption,
            weight: 'regular',
            color,
            maxLines: 2,
            minScale: 0.8,
        });
    }

    function renderCircles() {
        return (
            <ZStack alignment="topTrailing" modifiers={[fillWidget('topTrailing')]}>
                {metrics.circleRadii.map((radius) => (
                    <Circle
                        key={radius}
                        modifiers={[
                            foregroundStyle(colors.circle),
                            frame({ width: 2 * radius, height: 2 * radius }),
                            offset({ x: radius, y: -radius }),
                        ]}
                    />
                ))}
            </ZStack>
        );
    }

    function renderCountdown() {
        return (
            <VStack
                alignment="leading"
                spacing={0}
                modifiers={[environment('locale', props.localeIdentifier)]}
            >
                <HStack spacing={metrics.gap}>
                    <Image
                        systemName={card.symbol}
                        size={metrics.logoGlyph}
                        color={colors.title}
                        modifiers={[
                            frame({ width: metrics.icon, height: metrics.icon }),
                            background(colors.icon),
                            clipShape('roundedRectangle', metrics.gap),
                            accessibilityHidden(),
                        ]}
                    />
                    <Text modifiers={styleTitle(colors.title)}>{card.title}</Text>
                </HStack>
                <Spacer minLength={0} />
                {card.isOverdue && (
                    <Text modifiers={styleTitle(colors.countdown)}>{props.overdueLabel}</Text>
                )}
                <Text
                    date={new Date(card.dueAt)}
                    dateStyle="relative"
                    modifiers={styleFigure(metrics.countdown, colors.countdown)}
                />
            </VStack>
        );
    }

    function renderStatus() {
        const titleStyle =
            card.type === 'count'
                ? styleFigure(metrics.count, colors.title)
                : styleTitle(colors.title);
        return (
            <VStack alignment="leading" spacing={0}>
                <Image
                    systemName={card.symbol}
                    size={metrics.icon}
                    color={colors.icon}
                    modifiers={[accessibilityHidden()]}
                />
                <Spacer minLength={0} />
                <Text modifiers={titleStyle}>{card.title}</Text>
            </VStack>
        );
    }

    return (
        <ZStack
            modifiers={[
                accessibilityElement('combine'),
                containerBackground(colors.background, 'widget'),
                widgetURL(card.link),
            ]}
        >
            {isCountdown && context.widgetRenderingMode === 'fullColor' && renderCircles()}
            <VStack
                alignment="leading"
                spacing={0}
                modifiers={[padding({ all: metrics.padding }), fillWidget('topLeading')]}
            >
                {isCountdown ? renderCountdown() : renderStatus()}
                <Text modifiers={styleCaption(colors.caption)}>{card.caption}</Text>
            </VStack>
        </ZStack>
    );
}
