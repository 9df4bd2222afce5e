import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';

import { useConfirmDiscard } from '../src/hooks/useConfirm';
import useLatest from '../src/hooks/useLatest';
import { themedStyles, useTheme } from '../src/theme';
import IconButton from './IconButton';
import { Inline } from './layout';
import { SheetScrollView } from './sheetBodies';
import Text from './Text';

/**
 * Open while mounted: `onClose` must unmount it. `ref.current.close(then?)` slides it away first. With
 * `hasChanges` it asks before she dismisses it. `scrolls={false}` is for children that are their own list.
 */
const Sheet = ({ ref, title, footer, hasChanges, scrolls = true, onClose, children }) => {
    const styles = useStyles();
    const { isCramped } = useTheme();
    const { t } = useTranslation();
    const confirmDiscard = useConfirmDiscard();
    const sheet = useRef(null);
    const afterClosing = useRef(null);
    const [isClosing, setIsClosing] = useState(false);

    // The library keeps the first callbacks that it is given.
    const latest = useLatest({ hasChanges, onClose });

    useEffect(() => {
        // The library makes room only for a keyboard that opens after it has.
        Keyboard.dismiss();
        sheet.current.show();
    }, []);

    useImperativeHandle(ref, () => ({
        close: then => {
            afterClosing.current = then;
            setIsClosing(true);
            sheet.current.hide();
        },
    }));

    const mayDismiss = () => {
        if (latest.current.hasChanges) {
            confirmDiscard().then(discard => discard && sheet.current?.hide());
        }
        return !latest.current.hasChanges;
    };

    const finishClosing = () => {
        latest.current.onClose();
        // iOS shows no picker or further sheet until this one's modal view has gone.
        setTimeout(() => afterClosing.current?.(), 50);
    };

    return (
        <ActionSheet
            ref={sheet}
            gestureEnabled
            disableElevation
            defaultOverlayOpacity={0.5}
            containerStyle={styles.sheet}
            indicatorStyle={styles.handle}
            backdropProps={{ accessible: false, focusable: false }}
            onRequestClose={mayDismiss}
            onClose={finishClosing}
        >
            <Inline spread style={styles.header}>
                <Text role="heading" variant={isCramped ? 'section' : 'stat'} style={styles.title}>
                    {title}
                </Text>
                <IconButton
                    icon="close"
                    tone="soft"
                    label={t('common.close')}
                    onPress={() => mayDismiss() && sheet.current.hide()}
                />
            </Inline>
            {scrolls ? (
                <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>
            ) : (
                children
            )}
            {footer ? <View style={[styles.content, isClosing && styles.spent]}>{footer}</View> : null}
        </ActionSheet>
    );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
    sheet: {
        backgroundColor: colors.card,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
    },
    handle: { width: 36, height: 4, marginTop: space.sm, backgroundColor: colors.outline },
    header: {
        width: '100%',
        maxWidth: size.content,
        alignSelf: 'center',
        paddingLeft: space.lg,
        paddingRight: space.xs,
    },
    title: { flex: 1, minWidth: 0 },
    content: {
        width: '100%',
        maxWidth: size.content,
        alignSelf: 'center',
        padding: space.lg,
        paddingTop: space.sm,
        gap: space.md,
    },
    // A second tap on Save, as the sheet slides away, would save again.
    spent: { pointerEvents: 'box-only' },
}));

export default Sheet;
