import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Picker } from '../../../components/form/pickerFields';
import IconButton from '../../../components/IconButton';
import { Column, Inline } from '../../../components/layout';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import { showProblem } from '../../../src/banners';
import { formatTime } from '../../../src/i18n/dates';

/** A reminder's time, saved by `onSave(time | null)` as soon as she picks or clears it. */
const TimeRow = ({ title, detail, time, onSave }) => {
    const { t } = useTranslation();
    const [isPicking, setIsPicking] = useState(false);
    const save = chosen => onSave(chosen).catch(showProblem);
    const pill = time
        ? { label: formatTime(time), icon: 'alarm-outline' }
        : { label: t('common.notSet'), tone: 'soft' };

    return (
        <Inline gap="xs">
            <Column grow>
                <Row
                    title={title}
                    detail={detail}
                    label={`${title}: ${pill.label}`}
                    trailing={<Pill {...pill} />}
                    chevron={!time}
                    onPress={() => setIsPicking(true)}
                />
            </Column>
            {time ? (
                <IconButton
                    icon="close-circle"
                    tone="soft"
                    label={t('common.clear', { name: title })}
                    onPress={() => save(null)}
                />
            ) : null}
            {isPicking ? (
                <Picker
                    mode="time"
                    title={title}
                    value={time}
                    onChange={save}
                    onClose={() => setIsPicking(false)}
                />
            ) : null}
        </Inline>
    );
};

export default TimeRow;
