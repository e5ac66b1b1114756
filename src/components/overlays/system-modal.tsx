import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { CanFocusContext } from '../primitives/field-contexts';

interface SystemModalProps {
    title: string;
    /** Called for Back and Escape. */
    onClose?: () => void;
    children: ReactNode;
}

/** Covers the whole screen while it is mounted, and keeps focus and screen readers inside. */
export function SystemModal({ title, onClose, children }: SystemModalProps) {
    const [isShown, setIsShown] = useState(false);
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            supportedOrientations={['portrait', 'landscape']}
            onShow={() => setIsShown(true)}
            onRequestClose={() => onClose?.()}
        >
            <CanFocusContext value={isShown}>{children}</CanFocusContext>
        </Modal>
    );
}
