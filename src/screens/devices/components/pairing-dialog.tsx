import { useTranslation } from 'react-i18next';
import { Dialog, type Answer } from '@/components/overlays/dialog';
import { deviceName } from '@/format/device-text';
import { useDevices } from '@/hooks/use-stores';
import { CANCEL_PAIRING, type PairingQuestion } from '../use-pairing';

/** One dialog for both questions, since iOS cannot open a modal while another is closing. */
export function PairingDialog({ question }: { question: PairingQuestion }) {
    const { t } = useTranslation();
    const paired = useDevices((state) => state.paired);
    const { about, device, roles, mayBeReturning, answer } = question;
    const name = deviceName({ ...device, kind: roles[0] ?? null }, t);
    const cancel = () => answer(CANCEL_PAIRING);

    if (about === 'role') {
        const answers: Answer[] = [
            ...roles.map((role) => ({
                label: t(`devices:kind.${role}`),
                onPress: () => answer({ roles: [role] }),
            })),
            { label: t('devices:role.both'), onPress: () => answer({ roles }) },
        ];
        return (
            <Dialog
                title={t('devices:role.title', { name })}
                body={t('devices:role.body')}
                answers={answers}
                onCancel={cancel}
            />
        );
    }

    const replaced = roles.flatMap((role) => {
        const old = paired[role];
        return old && old.id !== device.id ? [{ role, old: deviceName(old, t) }] : [];
    });
    const oldNames = [...new Set(replaced.map(({ old }) => old))].join(', ');
    const answers: Answer[] = [
        { label: t('devices:replace.confirm'), look: 'accent', onPress: () => answer({ roles }) },
    ];
    if (mayBeReturning) {
        const keepSettings = () => answer({ roles, isReturning: true });
        answers.push({ label: t('devices:replace.same'), onPress: keepSettings });
    }
    return (
        <Dialog
            title={t('devices:replace.title', { name, old: oldNames })}
            body={replaced
                .map(({ role, old }) => t(`devices:replace.body.${role}`, { old }))
                .join(' ')}
            answers={answers}
            onCancel={cancel}
        />
    );
}
