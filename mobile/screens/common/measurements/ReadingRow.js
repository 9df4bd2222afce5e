import { quantityOf } from '@damson/domain/measurements';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Inline } from '../../../components/layout';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import { RowSlice } from '../../../components/RowGroup';
import Text from '../../../components/Text';
import useUnits from '../../../src/hooks/useUnits';
import { nameDay } from '../../../src/i18n/dates';
import { describeOrigin } from '../../../src/i18n/readings';

const UnsentPill = ({ write }) => {
    const { t } = useTranslation();
    return write.refusal ? (
        <Pill tone="warning" icon="alert-circle" label={t('measurements.refused')} />
    ) : (
        <Pill tone="soft" icon="cloud-upload-outline" label={t('measurements.pending')} />
    );
};

const ReadingRow = ({ reading, today, isFirst, isLast, onEdit }) => (
    <RowSlice isFirst={isFirst} isLast={isLast}>
        <Row
            title={nameDay(reading.date, today)}
            detail={describeOrigin(reading)}
            trailing={
                <Inline wrap>
                    {reading.pending ? <UnsentPill write={reading.pending} /> : null}
                    <Text variant="strong">{useUnits().format(reading.value, quantityOf(reading.site))}</Text>
                </Inline>
            }
            onPress={onEdit ? () => onEdit(reading) : undefined}
        />
    </RowSlice>
);

export default memo(ReadingRow);
