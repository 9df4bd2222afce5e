import { firstName } from '@damson/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { showProblem } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import { useConfirm } from '../../../src/hooks/useConfirm';
import useTask from '../../../src/hooks/useTask';
import { formatDate } from '../../../src/i18n/dates';
import { useAccountActions } from '../../../src/queries/profile';
import JoinCoachSheet from '../../client/JoinCoachSheet';

const CoachSection = () => {
    const { t } = useTranslation();
    const { coachId, coachName, joinedCoachAt } = useMe();
    const { leaveCoach } = useAccountActions();
    const confirm = useConfirm();
    const [isJoining, setIsJoining] = useState(false);
    const leaving = useTask(() => leaveCoach().catch(showProblem));

    const askToLeave = async () => {
        const question = t('settings.coach.leaveQuestion', {
            returnObjects: true,
            name: firstName(coachName),
        });
        if (await confirm({ ...question, destructive: true })) {
            await leaving.run();
        }
    };

    return (
        <Section title={t('accounts.join.yourCoach')}>
            <RowGroup>
                {coachId ? (
                    <Row
                        leading={<Avatar name={coachName} />}
                        title={coachName}
                        detail={t('settings.coach.since', { date: formatDate(joinedCoachAt, 'withYear') })}
                        trailing={
                            <Button
                                variant="plain"
                                label={t('settings.coach.leave')}
                                spokenLabel={t('settings.coach.leaveSpoken')}
                                busy={leaving.isRunning}
                                onPress={askToLeave}
                            />
                        }
                    />
                ) : (
                    <Row
                        icon="person-add-outline"
                        title={t('settings.coach.join')}
                        detail={t('settings.coach.joinDetail')}
                        onPress={() => setIsJoining(true)}
                    />
                )}
            </RowGroup>
            {isJoining ? <JoinCoachSheet onClose={() => setIsJoining(false)} /> : null}
        </Section>
    );
};

export default CoachSection;
