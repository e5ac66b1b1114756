import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';

export const KIND_ICONS = { pod: Footprints, hr: Heart, unknown: Bluetooth };
