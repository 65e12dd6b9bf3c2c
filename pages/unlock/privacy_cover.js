import { StyleSheet, View } from 'react-native';

import { BrandBackdrop } from '../../components/brand_backdrop';
import { Logo } from '../../components/logo';
import { useIsCovered } from '../../state/use_session';
import { sizes } from '../../theme/tokens';

/** The system redraws the last frame before JavaScript resumes, so that frame must be opaque. */
export function PrivacyCover() {
    if (!useIsCovered()) {
        return null;
    }
    return (
        <View
            accessible
            accessibilityViewIsModal
            role="img"
            aria-label="Hushbell"
            style={[StyleSheet.absoluteFill, styles.cover]}
        >
            <BrandBackdrop />
            <View>
                <Logo size={sizes.logoLarge} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    cover: { alignItems: 'center', justifyContent: 'center' },
});
