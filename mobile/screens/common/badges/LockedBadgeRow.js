import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import { Column, Inline } from '../../../components/layout';
import Medal from '../../../components/Medal';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { themedStyles } from '../../../src/theme';

const LockedBadgeRow = ({ badge: { kind, level, habit } }) => {
    const { t } = useTranslation();
    const name = t(`badges.kind.${kind}`);

    return (
        <Inline gap="md" style={useStyles().row}>
            <Medal locked kind={kind} size={52} />
            <Column grow gap="xs">
                <Inline spread>
                    <Text variant="row">{name}</Text>
                    <Icon name="lock-closed-outline" size={16} tone="soft" />
                </Inline>
                <Text variant="detail" tone="soft">
                    {habit
                        ? t('badges.nearest', { habit: habit.title, streak: habit.streak, level })
                        : t(`badges.howToEarn.${level ? 'streak' : kind}`, { level })}
                </Text>
                {habit ? <ProgressBar fraction={habit.streak / level} label={name} /> : null}
            </Column>
        </Inline>
    );
};

const useStyles = themedStyles(({ space }) => ({ row: { paddingVertical: space.md } }));

export default LockedBadgeRow;
