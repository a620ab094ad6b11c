import { radius, space } from '../config/tokens.js';
import { paletteStyles } from '../context/appearance.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Tappable from './Tappable.js';

export default function SidebarLink({ icon, title, isCurrent, ...props }) {
  const styles = useStyles();
  return (
    <Tappable
      accessibilityState={{ selected: isCurrent }}
      style={[styles.link, isCurrent && styles.current]}
      {...props}
    >
      {typeof icon === 'string' ? <Icon name={icon} size={20} /> : icon}
      <AppText
        variant={isCurrent ? 'strong' : 'body'}
        tone={isCurrent ? 'accent' : 'text'}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    marginHorizontal: space.small,
    paddingHorizontal: space.medium,
    borderRadius: radius.card,
  },
  current: { backgroundColor: palette.tint },
  title: { flex: 1 },
}));
