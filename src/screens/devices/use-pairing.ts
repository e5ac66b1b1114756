import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceName } from '@/format/device-text';
import type { DeviceAddress, DeviceKind } from '@/model/device';
import { runtime } from '@/runtime';
import type { PairingChoice } from '@/services/devices/paired-sensors';
import { returningRoles } from '@/services/devices/returning-devices';

export interface PairingRequest {
    /** Null opens the browser's chooser for that kind. */
    device: DeviceAddress | null;
    /** The role that the runner has asked for, if any. */
    kind: DeviceKind | null;
    /** The runner has said that it is the paired device, under a new address. */
    isReturning?: boolean;
}

export interface PairingQuestion {
    /** Which of `roles` the device should have, or whether to take them from their devices. */
    about: 'role' | 'replacing';
    device: DeviceAddress;
    roles: DeviceKind[];
    /** It has the name of the device that it would replace, which is not connected. */
    mayBeReturning: boolean;
    answer(choice: PairingChoice): void;
}

type Ask = (question: Omit<PairingQuestion, 'answer'>) => Promise<PairingChoice>;

export const CANCEL_PAIRING: PairingChoice = { roles: [] };

/** Asks only what the request and the device leave open. */
async function chooseRoles(
    { kind, isReturning }: PairingRequest,
    device: DeviceAddress,
    offered: DeviceKind[],
    ask: Ask,
): Promise<PairingChoice> {
    const state = runtime.stores.devices.getState();
    const returning = returningRoles(state, { ...device, kinds: offered }).filter((role) =>
        offered.includes(role),
    );
    if (isReturning && returning.length > 0) return { roles: returning, isReturning };

    const isPaired = offered.some((role) => state.paired[role]?.id === device.id);
    let roles = kind && isPaired ? [kind] : offered;
    if (roles.length > 1) {
        ({ roles } = await ask({ about: 'role', device, roles, mayBeReturning: false }));
    }
    const taken = roles.filter((role) => state.paired[role] && state.paired[role].id !== device.id);
    if (taken.length === 0) return { roles };
    const mayBeReturning = roles.every((role) => returning.includes(role));
    return ask({ about: 'replacing', device, roles, mayBeReturning });
}

/** Pairs one device at a time, asking for its role and before it replaces another. */
export function usePairing() {
    const { t } = useTranslation();
    const { sensors } = runtime;
    const [question, setQuestion] = useState<PairingQuestion | null>(null);
    // Pairing holds a link while it waits, so a question that goes away counts as Cancel.
    useEffect(() => () => question?.answer(CANCEL_PAIRING), [question]);
    const ask: Ask = (asked) => new Promise((answer) => setQuestion({ ...asked, answer }));

    const pairing = useMutation({
        async mutationFn(request: PairingRequest) {
            const { kind } = request;
            const device = request.device ?? (kind && (await sensors.choose(kind)));
            if (!device) return null;
            const result = await sensors.pair(device, (offered) =>
                chooseRoles(request, device, offered, ask).finally(() => setQuestion(null)),
            );
            const hasFailed = result === 'unreachable' || result === 'unsuitable';
            return hasFailed ? { result, device: { ...device, kind } } : null;
        },
    });
    const failed = pairing.data;
    return {
        pair: pairing.mutate,
        pending: pairing.isPending ? pairing.variables : null,
        question,
        failure: pairing.isError
            ? t('devices:failed.chooser')
            : failed &&
              t(`devices:failed.${failed.result}`, { name: deviceName(failed.device, t) }),
    };
}

export type Pairing = ReturnType<typeof usePairing>;
