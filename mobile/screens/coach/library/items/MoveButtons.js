import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/IconButton';
import { Inline } from '../../../../components/layout';

/** `onMove` gets the index to move to. */
const MoveButtons = ({ name, index, count, onMove }) => {
    const { t } = useTranslation();

    return (
        <Inline gap="xs">
            <IconButton
                variant="tinted"
                icon="arrow-up"
                label={t('library.items.up', { name })}
                disabled={index === 0}
                onPress={() => onMove(index - 1)}
            />
            <IconButton
                variant="tinted"
                icon="arrow-down"
                label={t('library.items.down', { name })}
                disabled={index === count - 1}
                onPress={() => onMove(index + 1)}
            />
        </Inline>
    );
};

export default MoveButtons;
