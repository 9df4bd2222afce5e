import { useTranslation } from 'react-i18next';

import FormField from '../../../components/form/FormField';
import { DateField, TimeField } from '../../../components/form/pickerFields';
import { Inline } from '../../../components/layout';
import FigureFields from '../../common/nutrition/FigureFields';
import PhotoField from './PhotoField';

const MealFields = ({ entry: { form, photo, move }, today }) => {
    const { t } = useTranslation();
    const propsOf = name => ({ form, name, label: t(`nutrition.entry.${name}`) });

    return (
        <>
            <FormField
                {...propsOf('name')}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('kcal')}
            />
            <FigureFields form={form} hint={t('nutrition.entry.macrosHint')} />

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
