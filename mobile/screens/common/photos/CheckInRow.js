import { PHOTO_VIEWS, photosOf } from '@damson/domain/photos';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Inline } from '../../../components/layout';
import PrivateImage from '../../../components/media/PrivateImage';
import Text from '../../../components/Text';
import useUnits from '../../../src/hooks/useUnits';
import { nameDay } from '../../../src/i18n/dates';
import { themedStyles } from '../../../src/theme';
import ReplyButton from '../chat/ReplyButton';
import MissingView from './MissingView';
import PhotoFrame from './PhotoFrame';
import RefusedPhoto from './RefusedPhoto';
import { namePhoto, replySubject } from './wording';

const Tile = ({ photo }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    return (
        <PrivateImage
            path={photo.path}
            label={namePhoto(photo)}
            badge={photo.onlyMe ? { icon: 'lock-closed', label: t('photos.onlyMe.label') } : null}
            onPress={() =>
                navigation.navigate('PhotoViewer', { clientId: photo.clientId, photoId: photo.id })
            }
            style={StyleSheet.absoluteFill}
        />
    );
};

const CheckInRow = ({ clientId, checkIn, weightKg, today }) => {
    const styles = useStyles();
    const units = useUnits();
    const { date } = checkIn;

    return (
        <Column gap="sm">
            <Inline spread wrap style={styles.heading}>
                <Text role="heading" variant="section">
                    {nameDay(date, today, 'dayAndMonth')}
                </Text>
                <Inline>
                    {weightKg ? (
                        <Text variant="detail" tone="soft">
                            {units.format(weightKg, 'mass')}
                        </Text>
                    ) : null}
                    <ReplyButton clientId={clientId} subject={replySubject(date)} />
                </Inline>
            </Inline>
            <Inline>
                {PHOTO_VIEWS.map(view => (
                    <PhotoFrame key={view}>
                        {checkIn[view] ? (
                            <Tile photo={checkIn[view]} />
                        ) : (
                            <MissingView clientId={clientId} date={date} view={view} />
                        )}
                    </PhotoFrame>
                ))}
            </Inline>
            {photosOf(checkIn)
                .filter(photo => photo.pending?.refusal)
                .map(photo => (
                    <RefusedPhoto key={photo.id} photo={photo} />
                ))}
        </Column>
    );
};

const useStyles = themedStyles(({ space }) => ({ heading: { paddingTop: space.sm } }));

export default memo(CheckInRow);
