import { quantityOf } from '@damson/domain/measurements';
import { memo } from 'react';

import { Inline } from '../../../components/layout';
import Row from '../../../components/Row';
import { RowSlice } from '../../../components/RowGroup';
import Text from '../../../components/Text';
import UnsentPill from '../../../components/UnsentPill';
import useUnits from '../../../src/hooks/useUnits';
import { nameDay } from '../../../src/i18n/dates';
import { describeOrigin } from '../../../src/i18n/readings';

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
