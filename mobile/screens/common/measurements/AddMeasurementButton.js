import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import AddReadingsSheet from './AddReadingsSheet';

const AddMeasurementButton = ({ clientId, site }) => {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <IconButton
                variant="filled"
                icon="add"
                label={t(`measurements.add.${site ?? 'any'}`)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen ? (
                <AddReadingsSheet clientId={clientId} site={site} onClose={() => setIsOpen(false)} />
            ) : null}
        </>
    );
};

export default AddMeasurementButton;
