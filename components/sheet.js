import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { SheetFrame } from './sheet_frame';

/** A SheetFrame as high as its content, which scrolls. `hasRows` removes the padding. */
export function Sheet({ hasRows, children, ...frameProps }) {
    return (
        <SheetFrame {...frameProps}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={hasRows ? styles.rows : styles.content}
            >
                {children}
            </ScrollView>
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
    rows: { paddingBottom: spacing.md },
});
