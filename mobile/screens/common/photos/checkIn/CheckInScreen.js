import { PHOTO_VIEWS } from '@damson/domain/photos';
import { useTranslation } from 'react-i18next';

import Button from '../../../../components/Button';
import { DateField } from '../../../../components/form/pickerFields';
import { Inline } from '../../../../components/layout';
import ProgressBar from '../../../../components/ProgressBar';
import { ScrollBody } from '../../../../components/screen/bodies';
import Screen from '../../../../components/screen/Screen';
import Text from '../../../../components/Text';
import { useMe } from '../../../../src/context/MeContext';
import useToday from '../../../../src/hooks/useToday';
import PoseGuide from './PoseGuide';
import ShotReview from './ShotReview';
import useCheckIn from './useCheckIn';

/** All three views, or the one `view` of a `date` that the route names. */
const CheckInScreen = ({ route: { params } }) => {
    const { t } = useTranslation();
    const today = useToday(useMe().id);
    const views = params?.view ? [params.view] : PHOTO_VIEWS;
    const checkIn = useCheckIn(views, params?.date);
    const { date, chooseDate, step, view, existing, ghost, shot, take, skip } = checkIn;

    if (shot) {
        return <ShotReview checkIn={checkIn} />;
    }

    const hasSteps = views.length > 1;
    const position = t('photos.checkIn.step', { number: step + 1, count: views.length });

    const footer = (
        <Inline wrap>
            <Button
                grow
                variant="tinted"
                icon="images-outline"
                label={t('photos.checkIn.library')}
                onPress={() => take('library')}
            />
            <Button grow icon="camera" label={t('media.takePhoto')} onPress={() => take('camera')} />
        </Inline>
    );

    return (
        <Screen
            title={t('photos.checkIn.title')}
            action={
                hasSteps ? <Button variant="plain" label={t('photos.checkIn.skip')} onPress={skip} /> : null
            }
            footer={footer}
        >
            <ScrollBody key={view}>
                <Inline spread wrap aria-live="polite">
                    <Text role="heading" variant="title">
                        {t('photos.checkIn.heading', { view: t(`photos.view.${view}`) })}
                    </Text>
                    {hasSteps ? (
                        <Text variant="detail" tone="soft">
                            {position}
                        </Text>
                    ) : null}
                </Inline>
                {hasSteps ? <ProgressBar fraction={(step + 1) / views.length} label={position} /> : null}
                <PoseGuide view={view} photo={existing ?? ghost} today={today} />
                <DateField
                    label={t('photos.checkIn.date')}
                    value={date}
                    today={today}
                    max={today}
                    onChange={chooseDate}
                />
            </ScrollBody>
        </Screen>
    );
};

export default CheckInScreen;
