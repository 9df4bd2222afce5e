import { clamp } from '@damson/domain/numbers';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import useLayoutSize from '../../src/hooks/useLayoutSize';
import { themedStyles } from '../../src/theme';
import IconButton from '../IconButton';
import { Inline } from '../layout';
import Text from '../Text';
import PanZoom from './PanZoom';
import PrivateImage from './PrivateImage';

const WHOLE = { scale: 1, x: 0, y: 0 };
const MAX_ZOOM = 4;

const withinFrame = zoom => {
    const scale = clamp(zoom.scale, 1, MAX_ZOOM);
    const reach = (scale - 1) / 2;
    return { scale, x: clamp(zoom.x, -reach, reach), y: clamp(zoom.y, -reach, reach) };
};

const Pages = ({ images, index, width, height, zoom, onZoom, onIndexChange }) => {
    const styles = useStyles();
    const list = useRef(null);
    const scrolledTo = useRef(index);
    const isZoomed = zoom.scale > 1;

    useEffect(() => {
        if (scrolledTo.current !== index) {
            scrolledTo.current = index;
            list.current.scrollToIndex({ index, animated: false });
        }
    }, [index]);

    const followScroll = ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        const nearest = clamp(Math.round(contentOffset.x / width), 0, images.length - 1);
        if (layoutMeasurement.width > 0 && nearest !== scrolledTo.current) {
            scrolledTo.current = nearest;
            onIndexChange(nearest);
        }
    };

    return (
        <FlatList
            ref={list}
            horizontal
            pagingEnabled
            focusable
            scrollEnabled={!isZoomed}
            showsHorizontalScrollIndicator={false}
            data={images}
            keyExtractor={(image, position) => `${position}${image.path}`}
            initialScrollIndex={useRef(index).current}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, position) => ({ index: position, length: width, offset: width * position })}
            onScroll={followScroll}
            renderItem={({ item, index: position }) => (
                <View aria-hidden={position !== index}>
                    <PanZoom
                        width={width}
                        height={height}
                        placement={position === index ? zoom : WHOLE}
                        canDrag={isZoomed}
                        onPlace={onZoom}
                        onDoubleTap={() => onZoom({ ...WHOLE, scale: isZoomed ? 1 : 2 })}
                    >
                        <PrivateImage
                            path={item.path}
                            size="full"
                            fit="contain"
                            label={item.title}
                            style={styles.page}
                        />
                    </PanZoom>
                </View>
            )}
        />
    );
};

/** Fills its parent with one of `images`, each `{ path, title }`, to swipe through and zoom into. */
const ImagePager = ({ images, index, onIndexChange }) => {
    const styles = useStyles();
    const { t } = useTranslation();
    const [size, onLayout] = useLayoutSize();
    const [zoomed, setZoomed] = useState(null);

    const { path } = images[index];
    const zoom = zoomed?.path === path ? zoomed : WHOLE;
    const zoomTo = placement => setZoomed({ ...withinFrame(placement), path });
    const zoomBy = factor => zoomTo({ scale: zoom.scale * factor, x: zoom.x * factor, y: zoom.y * factor });

    const control = (name, icon, disabled, onPress) => (
        <IconButton
            icon={icon}
            tone="onScrim"
            label={t(`media.viewer.${name}`)}
            disabled={disabled}
            onPress={onPress}
        />
    );

    return (
        <View style={styles.stage}>
            <View testID="image-pager" style={styles.stage} onLayout={onLayout}>
                {size.width > 0 ? (
                    <Pages
                        key={size.width}
                        {...size}
                        images={images}
                        index={index}
                        zoom={zoom}
                        onZoom={zoomTo}
                        onIndexChange={onIndexChange}
                    />
                ) : null}
            </View>
            <Inline spread style={styles.controls}>
                <Inline gap="xs">
                    {control('zoomOut', 'remove-circle-outline', zoom.scale === 1, () => zoomBy(1 / 2))}
                    {control('zoomIn', 'add-circle-outline', zoom.scale === MAX_ZOOM, () => zoomBy(2))}
                </Inline>
                {images.length > 1 ? (
                    <View style={styles.paging}>
                        {control('previous', 'chevron-back', index === 0, () => onIndexChange(index - 1))}
                        <Text variant="detail" tone="onScrim" align="center">
                            {t('media.viewer.position', { number: index + 1, count: images.length })}
                        </Text>
                        {control('next', 'chevron-forward', index === images.length - 1, () =>
                            onIndexChange(index + 1),
                        )}
                    </View>
                ) : null}
            </Inline>
        </View>
    );
};

const useStyles = themedStyles(({ colors, space }) => ({
    stage: { flex: 1, backgroundColor: colors.cinema },
    page: { flex: 1, backgroundColor: colors.cinema },
    controls: { paddingHorizontal: space.sm },
    paging: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
}));

export default ImagePager;
