import { useSelector } from 'react-redux';
import SiteMark from '../../components/SiteMark.js';
import { iconOf } from '../../rules/pictures.js';
import { usePicture } from './usePicture.js';

/** The icon of the site at `url`, or its monogram. */
export default function SiteIcon({ url, name, size }) {
  const icons = useSelector(({ shell }) => shell.icons);
  return <SiteMark name={name} size={size} picture={usePicture(iconOf(url, icons))} />;
}
