import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { DraftBanner } from '../editor/draft_banner';

export function AccountBanners() {
    return <DraftBanner style={styles.banner} />;
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
