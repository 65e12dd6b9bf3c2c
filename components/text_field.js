import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { createStylesHook } from '../theme/theme_context';
import { opacities, radii, sizes, spacing, typography } from '../theme/tokens';
import { AppText } from './app_text';
import { FieldError } from './field_error';
import { Input } from './input';

/** `children` go at the end of the box. `preview` replaces the text while it has no focus. */
export function TextField({ ref, label, error, isInvalid, preview, children, ...inputProps }) {
    const styles = useStyles();
    const inputRef = useRef(null);
    const [isFocused, setIsFocused] = useState(false);
    const isPreviewShown = Boolean(preview) && !isFocused;
    const isLabelCentered = inputProps.value === '' && !isFocused;
    useImperativeHandle(ref, () => inputRef.current, []);

    return (
        <View style={styles.field}>
            <View
                style={[
                    styles.box,
                    isFocused && styles.focused,
                    (error || isInvalid) && styles.invalid,
                    inputProps.editable === false && styles.disabled,
                ]}
            >
                <Pressable
                    accessible={isPreviewShown}
                    tabIndex={-1}
                    onPress={() => inputRef.current.focus()}
                    style={styles.content}
                >
                    <AppText
                        aria-hidden={!isPreviewShown}
                        variant="caption"
                        color="textMuted"
                        style={[styles.label, isLabelCentered && styles.centeredLabel]}
                    >
                        {label}
                    </AppText>
                    {isPreviewShown && preview}
                    <Input
                        ref={inputRef}
                        label={label}
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => setIsFocused(false)}
                        style={isPreviewShown && styles.hiddenInput}
                        {...inputProps}
                    />
                </Pressable>
                {children}
            </View>
            <FieldError message={error} />
        </View>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    field: { gap: spacing.sm },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        minHeight: sizes.field,
        paddingHorizontal: spacing.lg,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
    disabled: { opacity: opacities.disabled },
    content: { flex: 1, paddingVertical: spacing.xs + spacing.xxs },
    // One line height fits both sizes, so the field does not resize when the label moves.
    label: { lineHeight: typography.detail.lineHeight },
    centeredLabel: {
        fontSize: typography.body.fontSize,
        transform: [{ translateY: typography.body.lineHeight / 2 }],
    },
    hiddenInput: { position: 'absolute', width: '100%', opacity: 0 },
}));
