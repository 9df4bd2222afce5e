import { lockedBadges } from '@damson/domain/lockedBadges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import BelowFold from '../../../components/BelowFold';
import { Inline } from '../../../components/layout';
import Loadable from '../../../components/Loadable';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import Section from '../../../components/Section';
import { useBadges } from '../../../src/queries/badges';
import { useHabits } from '../../../src/queries/habits';
import { useRefreshClient } from '../../../src/queries/records';
import BestBadgeRow from './BestBadgeRow';
import LockedBadgeRow from './LockedBadgeRow';
import MilestoneTile from './MilestoneTile';

const BESTS_SHOWN = 3;
const TILES_IN_VIEW = 6;

const tilesOf = badges => badges.map(badge => <MilestoneTile key={badge.id} badge={badge} />);

const BadgesPanel = ({ clientId }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const badges = useBadges(clientId);
    const locked = lockedBadges(badges.items, useHabits(clientId).items);
    const bests = badges.items.filter(badge => badge.kind === 'personal_best');
    const milestones = badges.items.filter(badge => badge.kind !== 'personal_best');

    const seeAll = {
        label: t('badges.seeAll'),
        spokenLabel: t('badges.seeAllBests'),
        onPress: () => navigation.navigate('BestBadges', { clientId }),
    };

    return (
        <ScrollBody onRefresh={useRefreshClient(clientId)}>
            <Loadable of={badges}>
                {milestones.length > 0 ? (
                    <Section title={t('badges.earned')}>
                        <Inline wrap align="stretch" gap="md">
                            {tilesOf(milestones.slice(0, TILES_IN_VIEW))}
                            <BelowFold>{tilesOf(milestones.slice(TILES_IN_VIEW))}</BelowFold>
                        </Inline>
                    </Section>
                ) : null}
                {bests.length > 0 ? (
                    <Section title={t('badges.bests')} action={bests.length > BESTS_SHOWN ? seeAll : null}>
                        <RowGroup>
                            {bests.slice(0, BESTS_SHOWN).map(badge => (
                                <BestBadgeRow key={badge.id} badge={badge} />
                            ))}
                        </RowGroup>
                    </Section>
                ) : null}
                {locked.length > 0 ? (
                    <Section title={t('badges.locked')}>
                        <RowGroup>
                            {locked.map(badge => (
                                <LockedBadgeRow key={badge.kind} badge={badge} />
                            ))}
                        </RowGroup>
                    </Section>
                ) : null}
            </Loadable>
        </ScrollBody>
    );
};

export default BadgesPanel;
