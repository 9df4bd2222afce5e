import { MEAL_SLOTS } from '@damson/domain/schemas/nutrition';
import { useTranslation } from 'react-i18next';

import FormField from '../../../components/form/FormField';
import { DateField, TimeField } from '../../../components/form/pickerFields';
import SegmentsField from '../../../components/form/SegmentsField';
import { Inline } from '../../../components/layout';
import FigureFields from '../../common/nutrition/FigureFields';
import { fillIn } from '../../common/nutrition/figures';
import PhotoField from './PhotoField';

const MealFields = ({ entry: { form, photo, offerTime }, today }) => {
    const { t } = useTranslation();
    const propsOf = name => ({ form, name, label: t(`nutrition.entry.${name}`) });

    const move = place => {
        fillIn(form, place);
        offerTime();
    };

    return (
        <>
            <FormField
                {...propsOf('name')}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('kcal')}
            />
            <FigureFields form={form} hint={t('nutrition.entry.macrosHint')} />
            <FormField
                {...propsOf('slot')}
                as={SegmentsField}
                options={MEAL_SLOTS.map(value => ({ value, label: t(`nutrition.slot.${value}`) }))}
                onChange={slot => move({ slot })}
            />
            <Inline wrap align="flex-start">
                <FormField
                    {...propsOf('date')}
                    grow
                    as={DateField}
                    today={today}
                    max={today}
                    onChange={date => move({ date })}
                />
                <FormField {...propsOf('time')} grow as={TimeField} />
            </Inline>
            <PhotoField photo={photo} />
            <FormField {...propsOf('note')} multiline />
        </>
    );
};

export default MealFields;
