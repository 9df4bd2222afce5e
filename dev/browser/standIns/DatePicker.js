import moment from 'moment';

import SystemDialog from '../SystemDialog';

const FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };

const DatePicker = ({ mode, value, min, max, onConfirm, ...dialog }) => {
    const asText = date => date && moment(date).format(FORMATS[mode]);

    return (
        <SystemDialog
            {...dialog}
            onConfirm={form => onConfirm(moment(form.get('choice'), FORMATS[mode]).toDate())}
        >
            <input
                required
                name="choice"
                type={mode}
                aria-label={dialog.title}
                defaultValue={asText(value)}
                min={asText(min)}
                max={asText(max)}
            />
        </SystemDialog>
    );
};

export default DatePicker;
