import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface SystemModalProps {
    title: string;
    /** Called for Back and Escape. */
    onClose?: () => void;
    children: ReactNode;
}

/** Covers the whole screen while it is mounted, and keeps focus and screen readers inside. */
export function SystemModal({ title, onClose, children }: SystemModalProps) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={() => onClose?.()}
        >
            {children}
        </Modal>
    );
}
