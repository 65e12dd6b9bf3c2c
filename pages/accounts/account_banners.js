import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { BackupBanner } from '../backup/backup_banner';
import { DraftBanner } from '../editor/draft_banner';

export function AccountBanners() {
    return (
        <>
            <DraftBanner style={styles.banner} />
            <BackupBanner style={styles.banner} />
        </>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
