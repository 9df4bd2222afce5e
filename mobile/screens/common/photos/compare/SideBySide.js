import { useNavigation } from '@react-navigation/native';

import { Inline } from '../../../../components/layout';
import AlignedPhoto from '../AlignedPhoto';
import MissingView from '../MissingView';
import PhotoFrame from '../PhotoFrame';
import { namePhoto } from '../wording';

const SideBySide = ({ clientId, pair, view }) => {
    const navigation = useNavigation();
    const photos = pair.map(checkIn => checkIn[view]).filter(Boolean);

    const enlarge = chosen =>
        navigation.navigate('ImageViewer', {
            images: photos.map(photo => ({ path: photo.path, title: namePhoto(photo) })),
            index: photos.indexOf(chosen),
        });

    return (
        <Inline>
            {pair.map(({ date, [view]: photo }) => (
                <PhotoFrame key={date}>
                    {photo ? (
                        <AlignedPhoto photo={photo} size="full" onPress={() => enlarge(photo)} />
                    ) : (
                        <MissingView clientId={clientId} date={date} view={view} />
                    )}
                </PhotoFrame>
            ))}
        </Inline>
    );
};

export default SideBySide;
