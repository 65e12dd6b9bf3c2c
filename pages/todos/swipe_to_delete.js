import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/icon';
import { createStylesHook } from '../../theme/theme_context';
import { spacing } from '../../theme/tokens';
import { ROW_SPRING } from './row_spring';

const DELETE_THRESHOLD = 96;

/**
 * A swipe cannot start within `rightInset` of the right edge. `onDelete` resolves to false if
 * the row still exists, and the row then slides back.
 */
export function SwipeToDelete({ isEnabled, rightInset, onSwipingChange, onDelete, children }) {
    const styles = useStyles();
    const swipeableRef = useRef(null);

    async function handleOpen() {
        if (!(await onDelete())) {
            swipeableRef.current?.close();
        }
    }

    function renderDeleteAction() {
        return (
            <View style={styles.action}>
                <Icon name="trash-can-outline" color="onPrimary" />
            </View>
        );
    }

    return (
        <Swipeable
            ref={swipeableRef}
            enabled={isEnabled}
            hitSlop={{ right: -rightInset }}
            rightThreshold={DELETE_THRESHOLD}
            overshootRight={false}
            animationOptions={ROW_SPRING}
            renderRightActions={renderDeleteAction}
            onSwipeableOpenStartDrag={() => onSwipingChange(true)}
            onSwipeableClose={() => onSwipingChange(false)}
            onSwipeableOpen={handleOpen}
        >
            {children}
        </Swipeable>
    );
}

const useStyles = createStylesHook(({ colors }) => ({
    action: {
        flex: 1,
        alignItems: 'flex-end',
        justifyContent: 'center',
        paddingRight: spacing.xl,
        backgroundColor: colors.danger,
    },
}));
