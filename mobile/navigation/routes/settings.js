import DeleteAccountScreen from '../../screens/common/settings/DeleteAccountScreen';
import MembershipScreen from '../../screens/common/settings/MembershipScreen';
import ProfileScreen from '../../screens/common/settings/ProfileScreen';
import SettingsScreen from '../../screens/common/settings/SettingsScreen';
import UnsentChangesScreen from '../../screens/common/settings/UnsentChangesScreen';

export default {
    both: {
        Settings: SettingsScreen,
        Profile: ProfileScreen,
        Membership: MembershipScreen,
        UnsentChanges: UnsentChangesScreen,
        DeleteAccount: DeleteAccountScreen,
    },
};
