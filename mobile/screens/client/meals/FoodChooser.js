import { searchByEachWord, searchByName } from '@damson/domain/foods';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchField from '../../../components/form/SearchField';
import { Column } from '../../../components/layout';
import Notice from '../../../components/Notice';
import { FOODS } from '../../../src/foods';
import { fillIn } from '../../common/nutrition/figures';
import RecentMeals from './RecentMeals';
import ServingRows from './ServingRows';
import ServingSheet from './ServingSheet';

const MAX_RESULTS = 12;

/** The quick ways to fill in Meal Entry: everyday foods, and her `usual` meals until she has chosen a food. */
const FoodChooser = ({ entry: { form, servings, changeServings, copy }, usual }) => {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const [opened, setOpened] = useState(null);
    const search = text.trim();

    const inMeal = food => servings.find(serving => serving.food === food);
    const named = search ? searchByName(FOODS, search) : [];
    const foods = (named.length > 0 ? named : searchByEachWord(FOODS, search)).slice(0, MAX_RESULTS);
    const offered = servings.length > 0 ? [] : usual;
    const meals = search ? searchByName(offered, search) : offered;

    const open = serving => setOpened({ serving, isInMeal: servings.includes(serving) });

    const choose = chosen => {
        const earlier = inMeal(chosen.food);
        changeServings(
            earlier ? servings.map(each => (each === earlier ? chosen : each)) : [...servings, chosen],
        );
        setText('');
    };

    const removeOpened = () => changeServings(servings.filter(serving => serving !== opened.serving));

    const copyMeal = meal => {
        copy(meal);
        setText('');
    };

    const logMeal = meal => {
        copyMeal(meal);
        form.submit();
    };

    const typeItIn = () => {
        fillIn(form, { name: [form.getValues('name').trim(), search].filter(Boolean).join(', ') });
        setText('');
        form.setFocus('kcal');
    };

    return (
        <Column gap="sm">
            <SearchField
                label={t(servings.length > 0 ? 'nutrition.search.another' : 'nutrition.search.label')}
                value={text}
                onChange={setText}
            />
            {search ? (
                <ServingRows
                    title={t('nutrition.search.foods')}
                    servings={foods.map(
                        food => inMeal(food) ?? { food, portion: food.portions[0], count: 1 },
                    )}
                    onPress={open}
                />
            ) : (
                <ServingRows title={t('nutrition.search.inMeal')} servings={servings} onPress={open} />
            )}
            <RecentMeals meals={meals} onCopy={copyMeal} onLog={logMeal} />
            {search && named.length + meals.length === 0 ? (
                <Notice
                    tone="accent"
                    icon="search-outline"
                    message={t('nutrition.search.nothing', { search })}
                    action={{ label: t('nutrition.search.typeItIn'), onPress: typeItIn }}
                />
            ) : null}
            {opened ? (
                <ServingSheet
                    serving={opened.serving}
                    onChoose={choose}
                    onRemove={opened.isInMeal ? removeOpened : undefined}
                    onClose={() => setOpened(null)}
                />
            ) : null}
        </Column>
    );
};

export default FoodChooser;
