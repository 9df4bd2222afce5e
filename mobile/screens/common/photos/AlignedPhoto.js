import { StyleSheet } from 'react-native';

import PrivateImage from '../../../components/media/PrivateImage';
import { namePhoto } from './wording';

/** Fills a PhotoFrame with the photo as she lined it up. */
const AlignedPhoto = ({ photo, ...props }) => (
    <PrivateImage
        key={photo.path}
        path={photo.path}
        label={namePhoto(photo)}
        alignment={photo.alignment}
        fit="contain"
        style={StyleSheet.absoluteFill}
        {...props}
    />
);

export default AlignedPhoto;
