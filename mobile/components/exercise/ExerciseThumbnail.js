import { View } from 'react-native';

import { useTheme } from '../../src/theme';
import Demonstration from '../demonstration/Demonstration';
import IconTile from '../IconTile';

const iconOf = exercise => {
    if (exercise?.videoPath) {
        return 'play-circle-outline';
    }
    if (exercise?.type === 'time') {
        return 'timer-outline';
    }
    return exercise?.loadKind === 'bodyweight' ? 'body-outline' : 'barbell-outline';
};

const ExerciseThumbnail = ({ exercise, size = 52 }) => {
    const { radius } = useTheme();
    const tile = { width: size, height: size, borderRadius: radius.control, overflow: 'hidden' };

    return exercise?.demonstration ? (
        <View style={tile}>
            <Demonstration still name={exercise.demonstration} />
        </View>
    ) : (
        <IconTile icon={iconOf(exercise)} size={size} />
    );
};

export default ExerciseThumbnail;
