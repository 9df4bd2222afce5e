import { ghostFor, UNALIGNED } from '@damson/domain/photos';
import { useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showDone, showProblem } from '../../../../src/banners';
import { useMe } from '../../../../src/context/MeContext';
import { useConfirm } from '../../../../src/hooks/useConfirm';
import useLeaveGuard from '../../../../src/hooks/useLeaveGuard';
import usePickImage from '../../../../src/hooks/usePickImage';
import useReleaseAfter from '../../../../src/hooks/useReleaseAfter';
import useToday from '../../../../src/hooks/useToday';
import { formatDate } from '../../../../src/i18n/dates';
import { useCheckIns, usePhotoActions } from '../../../../src/queries/photos';
import { viewInSentence } from '../wording';

/** Steps through `views`. Each photo is saved as she accepts it, so leaving early loses none. */
const useCheckIn = (views, firstDate) => {
    const { t } = useTranslation();
    const confirm = useConfirm();
    const pick = usePickImage();
    const actions = usePhotoActions();
    const clientId = useMe().id;
    const today = useToday(clientId);
    const checkIns = useCheckIns(clientId).items;
    const takenOn = day => checkIns.find(checkIn => checkIn.date === day);
    const firstStepOn = day =>
        Math.max(
            views.findIndex(view => !takenOn(day)?.[view]),
            0,
        );

    const [date, setDate] = useState(firstDate ?? today);
    const [step, setStep] = useState(() => firstStepOn(date));
    const [shot, setShot] = useState(null);
    const [chosenOnlyMe, setOnlyMe] = useState(useRoute().params?.onlyMe || null);
    const savedCount = useRef(0);
    const isSaving = useRef(false);
    const leave = useLeaveGuard(shot !== null);

    const view = views[step];
    const existing = takenOn(date)?.[view];
    const ghost = ghostFor(checkIns, view, date);
    // Someone who hid her last photo should not have to remember to hide the next.
    const onlyMe = chosenOnlyMe ?? (existing ?? ghost)?.onlyMe ?? false;

    const picked = shot?.picked;
    useReleaseAfter(picked);

    const chooseDate = day => {
        setDate(day);
        setStep(Math.min(step, firstStepOn(day)));
    };

    const take = async source => {
        // If the app ends meanwhile, she may not be back until another day.
        const chosen = await pick(source, { date: date < today ? date : null, onlyMe: chosenOnlyMe });
        if (chosen) {
            setShot({ picked: chosen, source, alignment: UNALIGNED });
        }
    };

    const advance = () => {
        if (step + 1 < views.length) {
            setShot(null);
            // Hiding carries on to the next view; sharing one view does not unhide another.
            setOnlyMe(chosenOnlyMe || null);
            setStep(step + 1);
            return;
        }
        if (savedCount.current > 0) {
            showDone(t('photos.checkIn.saved', { count: savedCount.current }));
        }
        leave();
    };

    const confirmReplacing = () => {
        const words = { view: viewInSentence(view), date: formatDate(date, 'dayAndMonth') };
        return confirm({
            ...t('photos.checkIn.replace', { returnObjects: true, ...words }),
            destructive: true,
        });
    };

    const store = async () => {
        if (!existing || (await confirmReplacing())) {
            await actions.save(picked, { id: existing?.id, date, view, onlyMe, alignment: shot.alignment });
            savedCount.current += 1;
            advance();
        }
    };

    const accept = async () => {
        if (!isSaving.current) {
            isSaving.current = true;
            await store().catch(showProblem);
            isSaving.current = false;
        }
    };

    const align = alignment => setShot(current => current && { ...current, alignment });

    return {
        date,
        chooseDate,
        step,
        view,
        existing,
        ghost,
        shot,
        onlyMe,
        setOnlyMe,
        take,
        align,
        accept,
        skip: advance,
    };
};

export default useCheckIn;
