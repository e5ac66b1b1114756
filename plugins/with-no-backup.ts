import path from 'node:path';
import {
    AndroidConfig,
    CodeGenerator,
    withAndroidManifest,
    withAppDelegate,
    withDangerousMod,
    withPlugins,
    XML,
    type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// SQLite and MMKV both write under Documents, and the mark on a folder covers all that it holds.
const EXCLUDE_DOCUMENTS = `    var documents = URL.documentsDirectory
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    do {
      try documents.setResourceValues(noBackup)
    } catch {
      NSLog("Could not exclude Documents from backup: %@", error.localizedDescription)
    }`;

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. */
const withExtractionRules: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (mod) => {
            const res = await AndroidConfig.Paths.getResourceFolderAsync(
                mod.modRequest.projectRoot,
            );
            const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
            await XML.writeXMLAsync({
                path: path.join(res, 'xml', `${RULES_NAME}.xml`),
                xml: {
                    'data-extraction-rules': {
                        'cloud-backup': nothing,
                        'device-transfer': nothing,
                    },
                },
            });
            return mod;
        },
    ]);

const withRulesInManifest: ConfigPlugin = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
        return mod;
    });

/** The merge throws if a new template lacks the anchor, so backup cannot come back unnoticed. */
const withDocumentsExcluded: ConfigPlugin = (config) =>
    withAppDelegate(config, (mod) => {
        mod.modResults.contents = CodeGenerator.mergeContents({
            tag: 'no-backup',
            src: mod.modResults.contents,
            newSrc: EXCLUDE_DOCUMENTS,
            anchor: /let delegate = ReactNativeDelegate\(\)/,
            offset: 0,
            comment: '//',
        }).contents;
        return mod;
    });

/** Keeps runs and settings out of cloud backups and phone-to-phone transfers. */
const withNoBackup: ConfigPlugin = (config) =>
    withPlugins(config, [withExtractionRules, withRulesInManifest, withDocumentsExcluded]);

export default withNoBackup;
