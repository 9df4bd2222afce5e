import { clamp, parseWhole } from '@damson/domain/numbers';

import Stepper from '../../../components/form/Stepper';

/** A Stepper over whole numbers, whose buttons go to the next multiple of `step` within `range`. */
const RangeStepper = ({ range, step = 1, label, unit, value, error, onChange }) => {
    const move = direction => {
        const steps = (parseWhole(value) || 0) / step;
        const next = direction > 0 ? Math.floor(steps) + 1 : Math.ceil(steps) - 1;
        onChange(String(clamp(next * step, range.min, range.max)));
    };

    return (
        <Stepper
            whole
            label={label}
            unit={unit}
            value={value}
            error={error}
            onChange={onChange}
            onStep={move}
        />
    );
};

export default RangeStepper;
