import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import Button from '../../../../components/Button';
import { Inline } from '../../../../components/layout';
import RowGroup from '../../../../components/RowGroup';
import { ScrollBody } from '../../../../components/screen/bodies';
import Screen from '../../../../components/screen/Screen';
import OnlyMeSwitch from '../OnlyMeSwitch';
import LineUp from './LineUp';

const ShotReview = ({ checkIn: { view, ghost, shot, onlyMe, setOnlyMe, take, align, accept } }) => {
    const { t } = useTranslation();

    const footer = (
        <Inline wrap>
            <Button
                grow
                variant="tinted"
                label={t('photos.lineUp.retake')}
                onPress={() => take(shot.source)}
            />
            <Button grow label={t('photos.lineUp.use')} onPress={accept} />
        </Inline>
    );

    // The switch comes first, so that on a small phone she cannot share a photo without having seen it.
    return (
        <Screen title={t('photos.lineUp.title')} footer={footer}>
            <ScrollBody>
                <RowGroup>
                    <OnlyMeSwitch value={onlyMe} onChange={setOnlyMe} />
                </RowGroup>
                <LineUp view={view} ghost={ghost} alignment={shot.alignment} onChange={align}>
                    <Image
                        accessible
                        aria-label={t('photos.lineUp.newPhoto')}
                        source={{ uri: shot.picked.uri }}
                        resizeMode="contain"
                        style={StyleSheet.absoluteFill}
                    />
                </LineUp>
            </ScrollBody>
        </Screen>
    );
};

export default ShotReview;
