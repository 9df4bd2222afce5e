import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { Column } from '../../../components/layout';
import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import JoinCoachSheet from '../JoinCoachSheet';

const JoinCoachCard = () => {
    const { t } = useTranslation();
    const { coachId } = useMe();
    const [isJoining, setIsJoining] = useState(false);

    // The sheet outlasts the card, to slide away once she has joined.
    return (
        <>
            {coachId ? null : (
                <Card variant="primary">
                    <Column gap="xs">
                        <Text role="heading" variant="stat" tone="onPrimary">
                            {t('accounts.join.cardTitle')}
                        </Text>
                        <Text tone="onPrimary">{t('accounts.join.lead')}</Text>
                    </Column>
                    <Button
                        variant="inverse"
                        label={t('accounts.join.enterCode')}
                        onPress={() => setIsJoining(true)}
                    />
                </Card>
            )}
            {isJoining ? <JoinCoachSheet onClose={() => setIsJoining(false)} /> : null}
        </>
    );
};

export default JoinCoachCard;
