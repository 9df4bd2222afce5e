import { nutrientsOf } from '@damson/domain/foods';

import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import { joinDetails } from '../../../src/i18n/details';
import { describeMacro, describeServing, formatAmount } from '../../common/nutrition/wording';

const ServingRows = ({ title, servings, onPress }) =>
    servings.length === 0 ? null : (
        <Section title={title}>
            <RowGroup>
                {servings.map(serving => {
                    const figures = nutrientsOf([serving]);
                    return (
                        <Row
                            key={serving.food.code}
                            title={serving.food.name}
                            detail={joinDetails(describeServing(serving), describeMacro(figures, 'proteinG'))}
                            trailing={<Text variant="label">{formatAmount(figures.kcal, 'kcal')}</Text>}
                            onPress={() => onPress(serving)}
                        />
                    );
                })}
            </RowGroup>
        </Section>
    );

export default ServingRows;
