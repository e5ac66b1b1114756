import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Takes out expo-notifications' push, and in a release the way to a development server. */
const withNoIosNetwork: ConfigPlugin<{ isDevelopment: boolean }> = (config, { isDevelopment }) => {
    const withoutPush = withEntitlementsPlist(config, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });
    if (isDevelopment) return withoutPush;
    return withInfoPlist(withoutPush, (mod) => {
        delete mod.modResults.NSAppTransportSecurity;
        delete mod.modResults.NSBonjourServices;
        delete mod.modResults.NSLocalNetworkUsageDescription;
        return mod;
    });
};

export default withNoIosNetwork;
