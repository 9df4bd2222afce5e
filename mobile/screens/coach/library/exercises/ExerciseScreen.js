import { exerciseInput } from '@damson/domain/schemas/exercises';
import { useTranslation } from 'react-i18next';

import FormField from '../../../../components/form/FormField';
import FormFooter from '../../../../components/form/FormFooter';
import { ScrollBody } from '../../../../components/screen/bodies';
import Screen from '../../../../components/screen/Screen';
import { showDone } from '../../../../src/banners';
import useLeaveGuard from '../../../../src/hooks/useLeaveGuard';
import useSchemaForm from '../../../../src/hooks/useSchemaForm';
import { useTypedBefore, useWayBack } from '../../../../src/hooks/useWayBack';
import { useExerciseWriter, useLibraryExercises } from '../../../../src/queries/exercises';
import { usePickedVideo } from '../../../../src/queries/pickedVideo';
import EasierField from './EasierField';
import ExerciseFields, { exerciseFormValues } from './ExerciseFields';
import RetireButton from './RetireButton';
import UploadProgress from './UploadProgress';
import VideoField from './VideoField';

/** Edits the exercise `exerciseId`, or makes one with that id. */
const ExerciseScreen = ({ route }) => {
    const { t } = useTranslation();
    const { exerciseId, name } = route.params;
    const exercise = useLibraryExercises().byId.get(exerciseId);
    const writer = useExerciseWriter();
    const video = usePickedVideo();
    const whileAway = useWayBack();

    const save = async values => {
        await writer.save({ ...values, id: exerciseId });
        leave();
        showDone(t('library.exercise.saved'));
    };

    const saveWithVideo = async () => {
        const videoPath = await video.upload();
        if (videoPath) {
            // Read afresh, since she may have typed on while it went up.
            await form.handleSubmit(values => save({ ...values, videoPath }))();
        }
    };

    const form = useSchemaForm({
        schema: exerciseInput,
        defaultValues: exerciseFormValues(exercise ?? { name }),
        onSubmit: video.picked ? saveWithVideo : save,
    });
    const leave = useLeaveGuard(form.isDirty || video.picked !== null);
    const pick = () => whileAway(video.pick, { typed: form.getValues() });
    useTypedBefore(form);

    const footer =
        video.fraction === null ? (
            <FormFooter form={form} />
        ) : (
            <UploadProgress fraction={video.fraction} onCancel={video.cancel} />
        );

    return (
        <Screen title={t(exercise ? 'library.exercise.title' : 'library.exercises.add')} footer={footer}>
            <ScrollBody>
                <FormField
                    form={form}
                    name="videoPath"
                    as={VideoField}
                    exercise={exercise}
                    video={{ ...video, pick }}
                    disabled={form.isSubmitting}
                />
                <ExerciseFields form={form} />
                <FormField form={form} name="easierId" as={EasierField} exerciseId={exerciseId} />
                {exercise ? <RetireButton exercise={exercise} onGone={leave} /> : null}
            </ScrollBody>
        </Screen>
    );
};

export default ExerciseScreen;
