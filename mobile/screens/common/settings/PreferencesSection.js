import { UNIT_SYSTEMS } from '@damson/domain/units';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import SegmentsField from '../../../components/form/SegmentsField';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { showProblem } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import { useServices } from '../../../src/context/ServicesContext';
import { useUpdateProfile } from '../../../src/queries/profile';
import { useTheme } from '../../../src/theme';

const THEMES = ['system', 'light', 'dark'];

const PreferencesSection = () => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { preference, choosePreference } = useTheme();
    const { role, units } = useMe();
    const { push, health } = useServices();
    const updateProfile = useUpdateProfile();

    const links = [
        push && { route: 'Reminders', icon: 'alarm-outline' },
        health && { route: 'Devices', icon: 'watch-outline' },
    ].filter(link => link && role === 'client');

    return (
        <Section title={t('settings.preferences')}>
            <Card>
                <SegmentsField
                    label={t('accounts.field.units')}
                    options={UNIT_SYSTEMS.map(value => ({ value, label: t(`settings.units.${value}`) }))}
                    value={units}
                    onChange={chosen => updateProfile({ units: chosen }).catch(showProblem)}
                />
                <SegmentsField
                    label={t('settings.theme.label')}
                    options={THEMES.map(value => ({ value, label: t(`settings.theme.${value}`) }))}
                    value={preference}
                    onChange={chosen => choosePreference(chosen).catch(showProblem)}
                />
            </Card>
            {links.length > 0 ? (
                <RowGroup>
                    {links.map(({ route, icon }) => (
                        <Row
                            key={route}
                            icon={icon}
                            onPress={() => navigation.navigate(route)}
                            {...t(`settings.link.${route}`, { returnObjects: true })}
                        />
                    ))}
                </RowGroup>
            ) : null}
        </Section>
    );
};

export default PreferencesSection;
