import { Image } from 'react-native';
import mark from '../../assets/mark.png';
import { usePalette } from '../context/appearance.js';

export default function BrandMark({ size }) {
  return (
    <Image
      aria-hidden
      source={mark}
      tintColor={usePalette().accent}
      resizeMode="contain"
      style={{ width: size, height: size }}
    />
  );
}
