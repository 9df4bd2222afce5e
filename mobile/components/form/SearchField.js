import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTheme } from '../../src/theme';
import { MAX_TEXT_SCALE } from '../../src/theme/tokens';
import Icon from '../Icon';
import IconButton from '../IconButton';
import useBoxStyles from './useBoxStyles';

const SearchField = ({ label, value, onChange, ...inputProps }) => {
    const styles = useBoxStyles();
    const { colors, isCramped } = useTheme();
    const { t } = useTranslation();

    return (
        <View style={[styles.box, styles.sunken]}>
            <Icon name="search-outline" size={20} tone="soft" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={isCramped ? t('common.search') : label}
                placeholderTextColor={colors.soft}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
                autoCorrect={false}
                enterKeyHint="search"
                value={value}
                onChangeText={onChange}
                style={styles.input}
                {...inputProps}
            />
            {value ? (
                <IconButton
                    icon="close-circle"
                    tone="soft"
                    label={t('common.clearSearch')}
                    onPress={() => onChange('')}
                />
            ) : null}
        </View>
    );
};

export default SearchField;
