import { themedStyles } from '../../src/theme';

const useBoxStyles = themedStyles(({ colors, radius, size, space, type }) => ({
    box: {
        minHeight: size.control,
        paddingHorizontal: space.md,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
    sunken: { minHeight: size.target, paddingRight: 0, borderWidth: 0, backgroundColor: colors.sunken },
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        paddingHorizontal: 0,
        paddingVertical: space.md,
        color: colors.text,
        fontSize: type.row.fontSize,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    tall: { minHeight: 96, textAlignVertical: 'top' },
}));

export default useBoxStyles;
