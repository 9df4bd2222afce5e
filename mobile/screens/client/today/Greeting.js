import { firstName } from '@damson/domain/text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from '../../../components/Text';
import { useMe } from '../../../src/context/MeContext';
import useTimeOfVisit from '../../../src/hooks/useTimeOfVisit';
import useToday from '../../../src/hooks/useToday';
import { formatDate } from '../../../src/i18n/dates';
import { useTheme } from '../../../src/theme';

const partOfDay = time => {
    if (time < '12:00') {
        return 'morning';
    }
    return time < '18:00' ? 'afternoon' : 'evening';
};

const Greeting = () => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const me = useMe();
    const today = useToday(me.id);
    const time = useTimeOfVisit();

    return (
        <View>
            <Text variant="detail" tone="soft">
                {formatDate(today, 'long')}
            </Text>
            <Text variant={isCramped ? 'section' : 'title'}>
                {t(`common.greeting.${partOfDay(time)}`, { name: firstName(me.displayName) })}
            </Text>
        </View>
    );
};

export default Greeting;
