import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../../components/caption';
import { FieldError } from '../../components/field_error';
import { Input, SECRET_INPUT_PROPS } from '../../components/input';
import { LengthCounter } from '../../components/length_counter';
import { countCodePoints } from '../../core/text';
import { MAX_LENGTHS } from '../../core/validation';
import { useLocale } from '../../state/locale_context';
import { useTick } from '../../state/tick_context';
import { useTheme } from '../../theme/theme_context';
import { spacing, typography } from '../../theme/tokens';
import { UnavailableSecret } from '../editor/unavailable_secret';

const NAME_COUNTER_THRESHOLD = 50;
const MIN_CONTENT_LINE_COUNT = 4;

export function NoteTextFields({ editor: { values, secret, setValues, save }, updatedAt }) {
    const { t } = useTranslation();
    const { formatAge } = useLocale();
    const hue = useTheme().hues[values.color];
    const contentRef = useRef(null);
    const age = useTick((now) => updatedAt && formatAge(updatedAt, now));
    const nameLength = countCodePoints(values.name);
    const isReadable = secret.status === 'readable';

    return (
        <View style={styles.fields}>
            <Input
                multiline
                autoFocus={values.name === ''}
                scrollEnabled={false}
                variant="editorTitle"
                label={t('notes.name')}
                placeholder={t('notes.name')}
                value={values.name}
                onChangeText={(name) => setValues({ name })}
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => contentRef.current?.focus()}
                style={[styles.text, hue && { color: hue.text }]}
            />
            {nameLength >= NAME_COUNTER_THRESHOLD && (
                <View style={styles.nameCounter}>
                    <LengthCounter length={nameLength} maxLength={MAX_LENGTHS.noteName} />
                </View>
            )}
            <FieldError message={save.getFieldError('name')} />
            <View style={[styles.text, styles.details]}>
                <Caption>{age ? t('notes.edited', { age }) : t('editor.newRecord.note')}</Caption>
                {isReadable && (
                    <>
                        <Caption>·</Caption>
                        <LengthCounter
                            length={countCodePoints(secret.text)}
                            maxLength={MAX_LENGTHS.noteContent}
                        />
                    </>
                )}
            </View>
            {isReadable ? (
                <Input
                    {...SECRET_INPUT_PROPS}
                    ref={contentRef}
                    multiline
                    scrollEnabled={false}
                    variant="paragraph"
                    label={t('notes.content')}
                    placeholder={t('notes.contentPlaceholder')}
                    value={secret.text}
                    onChangeText={(content) => setValues({ content })}
                    style={[styles.text, styles.content]}
                />
            ) : (
                <UnavailableSecret
                    status={secret.status}
                    lockedLabel={t('notes.contentLocked')}
                    unlockReason={t('unlock.reasons.noteContent')}
                    onReplace={() => setValues({ content: '' })}
                />
            )}
            <FieldError message={save.getFieldError('content')} />
        </View>
    );
}

const styles = StyleSheet.create({
    fields: { gap: spacing.xs },
    text: { marginHorizontal: spacing.xs },
    nameCounter: { alignSelf: 'flex-end' },
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.xs,
        marginBottom: spacing.sm,
    },
    content: {
        minHeight: MIN_CONTENT_LINE_COUNT * typography.paragraph.lineHeight,
        verticalAlign: 'top',
    },
});
