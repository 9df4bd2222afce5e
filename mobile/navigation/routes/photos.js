import ImageViewerScreen from '../../screens/common/ImageViewerScreen';

export default { both: { ImageViewer: ImageViewerScreen } };
