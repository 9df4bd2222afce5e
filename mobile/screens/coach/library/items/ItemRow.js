import useUnits from '../../../../src/hooks/useUnits';
import { joinDetails } from '../../../../src/i18n/details';
import { describeTarget } from '../../../../src/i18n/targets';
import ExerciseRow from '../../../common/training/ExerciseRow';

const ItemRow = ({ item, ...props }) => {
    const units = useUnits();
    const load = item.suggestedKg == null ? null : units.format(item.suggestedKg, 'mass');
    const target = joinDetails(describeTarget(item), load);

    return <ExerciseRow detail={item.note ? `${target}\n${item.note}` : target} {...props} />;
};

export default ItemRow;
