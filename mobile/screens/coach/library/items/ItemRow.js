import { useTranslation } from 'react-i18next';

import ExerciseThumbnail from '../../../../components/exercise/ExerciseThumbnail';
import Row from '../../../../components/Row';
import useUnits from '../../../../src/hooks/useUnits';
import { describeTarget } from '../../../../src/i18n/targets';
import { useTheme } from '../../../../src/theme';

const ItemRow = ({ item, exercise, ...props }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const units = useUnits();
    const target = describeTarget(item);
    const withLoad =
        item.suggestedKg == null
            ? target
            : t('library.target.withLoad', { target, load: units.format(item.suggestedKg, 'mass') });

    return (
        <Row
            title={exercise.name}
            detail={item.note ? `${withLoad}\n${item.note}` : withLoad}
            leading={isCramped ? null : <ExerciseThumbnail exercise={exercise} />}
            {...props}
        />
    );
};

export default ItemRow;
