import ImageViewerScreen from '../../screens/common/ImageViewerScreen';
import CheckInScreen from '../../screens/common/photos/checkIn/CheckInScreen';
import LineUpScreen from '../../screens/common/photos/checkIn/LineUpScreen';
import ClientPhotosScreen from '../../screens/common/photos/ClientPhotosScreen';
import CompareScreen from '../../screens/common/photos/compare/CompareScreen';
import PhotoViewerScreen from '../../screens/common/photos/PhotoViewerScreen';

// iOS's swipe back would take over a drag that starts near the left edge.
const dragged = component => ({ component, options: { gestureResponseDistance: 12 } });

export default {
    client: { PhotoCheckIn: dragged(CheckInScreen), LineUpPhoto: dragged(LineUpScreen) },
    coach: { ClientPhotos: ClientPhotosScreen },
    both: {
        ComparePhotos: dragged(CompareScreen),
        ImageViewer: dragged(ImageViewerScreen),
        PhotoViewer: dragged(PhotoViewerScreen),
    },
};
