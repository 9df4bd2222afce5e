import {
    addSet,
    canAddSet,
    canDropSet,
    dropSet,
    hasSetsLeft,
    skipStep,
    swapExercise,
    targetOf,
} from '@damson/domain/openWorkout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/IconButton';
import { Column, Inline } from '../../../../components/layout';
import MenuSheet from '../../../../components/MenuSheet';
import Text from '../../../../components/Text';
import { describeTarget } from '../../../../src/i18n/targets';
import { useTheme } from '../../../../src/theme';
import { nameExercise } from '../../../common/training/wording';

/** The exercise's name and target, and the menu of what she can change about it. */
const StepHeading = ({ step, exercise, exercises, change, onOpenList }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const name = nameExercise(exercise);
    const easier = exercises.get(exercise?.easierId);
    const planned = step.exerciseId === step.item.exerciseId ? null : exercises.get(step.item.exerciseId);

    const action = (icon, label, transition) => ({
        icon,
        label: t(label),
        onPress: () => change(transition),
    });
    const swap = (icon, label, other) =>
        other &&
        hasSetsLeft(step) && {
            ...action(icon, label, open => swapExercise(open, other.id)),
            detail: other.name,
        };

    const actions = [
        swap('swap-horizontal', 'training.player.easier', easier),
        swap('arrow-undo-outline', 'training.player.swapBack', planned),
        canAddSet(step) && action('add', 'training.set.add', addSet),
        canDropSet(step) && action('remove', 'training.player.dropSet', dropSet),
        hasSetsLeft(step) && action('play-skip-forward-outline', 'training.player.skip', skipStep),
        { icon: 'list-outline', label: t('training.player.all'), onPress: onOpenList },
    ];

    return (
        <>
            <Inline align="flex-start">
                <Column grow gap="xs">
                    <Text role="heading" variant={isCramped ? 'section' : 'title'}>
                        {name}
                    </Text>
                    <Text tone="soft">{describeTarget({ ...step.item, ...targetOf(step, exercise) })}</Text>
                    {planned ? (
                        <Text tone="accent">{t('training.insteadOf', { name: planned.name })}</Text>
                    ) : null}
                </Column>
                <IconButton
                    icon="ellipsis-horizontal"
                    tone="soft"
                    label={t('training.player.options', { name })}
                    onPress={() => setIsMenuOpen(true)}
                />
            </Inline>
            {isMenuOpen ? (
                <MenuSheet title={name} actions={actions} onClose={() => setIsMenuOpen(false)} />
            ) : null}
        </>
    );
};

export default StepHeading;
