import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

export const STATUS_ICONS = { present: Check, absent: X, excused: FileText, notEnrolled: Minus };
