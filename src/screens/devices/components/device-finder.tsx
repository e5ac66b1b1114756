import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { SectionTitle } from '@/components/primitives/panel';
import { DEVICE_KINDS } from '@/model/device';
import { runtime } from '@/runtime';
import type { Pairing } from '../use-pairing';
import { KIND_ICONS } from './kind-icons';
import { NearbyList } from './nearby-list';

/** A live scan on a phone, and the chooser's buttons in a browser. */
export function DeviceFinder(pairing: Pairing) {
    const { t } = useTranslation();
    return (
        <>
            <SectionTitle title={t('devices:nearby')} />
            {runtime.sensors.hasChooser ? <Choosers {...pairing} /> : <NearbyList {...pairing} />}
        </>
    );
}

function Choosers({ pair, pending }: Pairing) {
    const { t } = useTranslation();
    return (
        <RowGroup>
            {DEVICE_KINDS.map((kind) => (
                <ListRow
                    key={kind}
                    testID={`choose-${kind}`}
                    icon={KIND_ICONS[kind]}
                    title={t(`devices:choose.${kind}`)}
                    detail={
                        pending?.device === null && pending.kind === kind
                            ? t('devices:pairing')
                            : undefined
                    }
                    disabled={pending !== null}
                    onPress={() => pair({ device: null, kind })}
                />
            ))}
        </RowGroup>
    );
}
