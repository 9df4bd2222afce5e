import { photosOf } from '@damson/domain/photos';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Icon from '../../../../components/Icon';
import Row from '../../../../components/Row';
import Sheet from '../../../../components/Sheet';
import { SheetList } from '../../../../components/sheetBodies';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { formatDate } from '../../../../src/i18n/dates';
import { joinDetails } from '../../../../src/i18n/details';
import { themedStyles } from '../../../../src/theme';

/** Shows one of the two dates, and lets her choose another from `checkIns`. */
const DateChoice = ({ label, value, checkIns, onChange }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const sheet = useRef(null);
    const [isOpen, setIsOpen] = useState(false);
    const shown = formatDate(value, 'withYear');

    const choose = date => {
        sheet.current.close();
        onChange(date);
    };

    const renderDate = ({ item }) => (
        <Row
            role="radio"
            aria-checked={item.date === value}
            title={formatDate(item.date, 'withYear')}
            detail={joinDetails(...photosOf(item).map(photo => t(`photos.view.${photo.view}`)))}
            trailing={item.date === value ? <Icon name="checkmark-circle" tone="primary" /> : null}
            chevron={false}
            onPress={() => choose(item.date)}
        />
    );

    return (
        <>
            <Touchable
                label={t('photos.compare.chosenDate', { name: label, date: shown })}
                onPress={() => setIsOpen(true)}
                style={styles.button}
            >
                <Text tone="primary" align="center" style={styles.date}>
                    {shown}
                </Text>
                <Icon name="chevron-down" size={18} tone="primary" />
            </Touchable>
            {isOpen ? (
                <Sheet ref={sheet} title={label} scrolls={false} onClose={() => setIsOpen(false)}>
                    <SheetList
                        data={checkIns}
                        keyExtractor={checkIn => checkIn.date}
                        renderItem={renderDate}
                        contentContainerStyle={styles.list}
                    />
                </Sheet>
            ) : null}
        </>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
    button: {
        flexGrow: 1,
        minHeight: size.target,
        padding: space.sm,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        borderRadius: radius.control,
        backgroundColor: colors.primaryTint,
    },
    date: { fontWeight: '700' },
    list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));

export default DateChoice;
