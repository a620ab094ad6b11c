import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../context/appearance.js';

export default function Icon({ name, size = 22, tone = 'accent' }) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
