import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { Column } from '../../../components/layout';
import Medal from '../../../components/Medal';
import Text from '../../../components/Text';
import { themedStyles } from '../../../src/theme';
import useEarnedDay from './useEarnedDay';

const MilestoneTile = ({ badge }) => {
    const { t } = useTranslation();
    const earnedOn = useEarnedDay(badge);
    const earnedBy = badge.detail.habitTitle ?? badge.detail.title;

    return (
        <Card accessible style={useStyles().tile}>
            <Medal kind={badge.kind} size={88} />
            <Column gap="xs">
                <Text variant="strong" align="center">
                    {t(`badges.kind.${badge.kind}`)}
                </Text>
                <Text variant="detail" tone="soft" align="center">
                    {[earnedBy, earnedOn].filter(Boolean).join('\n')}
                </Text>
            </Column>
        </Card>
    );
};

const useStyles = themedStyles(({ scale, space }) => ({
    tile: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 132 * scale,
        paddingHorizontal: space.sm,
        alignItems: 'center',
        gap: space.sm,
    },
}));

export default MilestoneTile;
