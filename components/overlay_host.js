import { createContext, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayStackContext = createContext(null);

/** Draws sheets and dialogs over `children`, which it hides from screen readers meanwhile. */
export function OverlayHost({ children }) {
    const [overlayIds, setOverlayIds] = useState([]);
    return (
        <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
            <Portal.Host>
                <View
                    aria-hidden={overlayIds.length > 0}
                    collapsable={false}
                    style={styles.content}
                >
                    {children}
                </View>
            </Portal.Host>
        </OverlayStackContext>
    );
}

/** Registers the calling overlay, and returns whether a later one covers it. */
export function useIsOverlayCovered() {
    const id = useId();
    const { overlayIds, setOverlayIds } = useContext(OverlayStackContext);
    useEffect(() => {
        setOverlayIds((ids) => [...ids, id]);
        return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
    }, [id, setOverlayIds]);
    return overlayIds.slice(0, -1).includes(id);
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
