import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { sizes, spacing } from '../../theme/tokens';

export const DRAG_HANDLE_WIDTH = sizes.touchTarget + spacing.xs;

/** Calls `onDragStart` on touch down, with no press delay. */
export function DragHandle({ label, isDragging, onDragStart, ...props }) {
    return (
        <View
            accessible
            role="img"
            aria-label={label}
            onStartShouldSetResponder={() => true}
            onResponderGrant={onDragStart}
            style={styles.handle}
            {...props}
        >
            <View style={styles.icon}>
                <Icon name="drag-horizontal-variant" color={isDragging ? 'accent' : 'textMuted'} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    handle: { width: DRAG_HANDLE_WIDTH, cursor: 'pointer', touchAction: 'none' },
    icon: { alignItems: 'center', justifyContent: 'center', height: sizes.optionRow },
});
